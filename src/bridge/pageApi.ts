import type { EncodedImage } from '../services/PhotoPicker';
import type { ShortcutName } from '../shortcuts/shortcutTable';
import type { TextChange } from '../text/textChange';
import type { Palette } from '../theme/palette';
import { BYTES_PER_MEGABYTE } from '../utils/format';
import type { Remote } from './createBridge';

export const MAX_IMAGE_BYTE_COUNT = 30 * BYTES_PER_MEGABYTE;

/** One state of one open document. Each transaction increments `revision` by 1. */
export interface DocumentVersion {
  documentId: string;
  revision: number;
}

export interface DocumentSnapshot extends DocumentVersion {
  text: string;
}

/** Changes to the text as it was at `revision`. */
export interface DocumentEdit extends DocumentVersion {
  changes: TextChange[];
}

export interface PageAppearance {
  palette: Palette;
  isDark: boolean;
  isWideLayout: boolean;
  /** CSS pixels, with the system font scale applied. */
  fontSize: number;
  /** Applies to the editor only. */
  monospace: boolean;
}

/** The destination of a link or an image in the active document. */
export interface LinkReference {
  syntax: 'markdown' | 'wiki';
  /** A URL or path, percent-encoded or not; or a wiki target such as "Note#Heading", without its label. */
  target: string;
}

/** `failure` is a short reason in the user's words, for the placeholder. */
export type ImageResult = EncodedImage | { failure: string };

/** What the app can call on every page. */
export interface PageApi {
  setAppearance: (appearance: PageAppearance) => void;
}

/** A "scroll line" is the 1-based source line at the top edge, plus the fraction scrolled past. */
export interface ScrollApi {
  /** Does not cause a `reportScroll`. */
  scrollToLine: (scrollLine: number) => void;
}

/** What the editor page and the renderer page can both call on the app. */
export interface PageHostApi {
  readImage: (reference: LinkReference) => Promise<ImageResult>;
  /** The app decides what a target means, and ignores schemes other than http, https and mailto. */
  openLink: (reference: LinkReference) => void;
  /** Reports each change of the scroll line that `scrollToLine` did not cause. */
  reportScroll: (
    documentId: string,
    scrollLine: number,
    isUserScroll: boolean,
  ) => void;
  reportShortcut: (name: ShortcutName) => void;
}

/** The app's end of the bridge to a page that has loaded. */
export interface PageConnection<Api> extends Remote<Api> {
  /** Gives the WebView input focus and, on a phone, opens the soft keyboard. */
  requestFocus: () => void;
}
