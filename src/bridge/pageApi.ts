import type { Palette } from '../theme/palette';
import type { Remote } from './createBridge';

export interface PageAppearance {
  palette: Palette;
  isDark: boolean;
  isWideLayout: boolean;
  /** CSS pixels, with the system font scale applied. */
  fontSize: number;
  monospace: boolean;
}

/** What the app can call on either page. */
export interface PageApi {
  setAppearance: (appearance: PageAppearance) => void;
}

/** The app's end of the bridge to a page that has loaded. */
export interface PageConnection<Api> extends Remote<Api> {
  /** Gives the WebView input focus and, on a phone, opens the soft keyboard. */
  requestFocus: () => void;
}
