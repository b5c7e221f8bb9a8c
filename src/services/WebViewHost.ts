import type { ComponentType, Ref } from 'react';

/** The base name of an HTML file in the built pages directory. */
export type PageName = 'editor' | 'renderer' | 'export';

export interface WebViewHandle {
  postMessage: (message: string) => void;
  /** Gives the page input focus and, on a phone, opens the soft keyboard. */
  requestFocus: () => void;
}

export interface WebViewHostProps {
  ref: Ref<WebViewHandle>;
  pageName: PageName;
  /** The accessible name of the page. */
  title: string;
  onMessage: (message: string) => void;
  /** Called when the process of the page terminates. */
  onCrash: () => void;
}

/** Shows one bundled page, on a transparent background, filling its parent. */
export type WebViewHost = ComponentType<WebViewHostProps>;
