import {
  createBridge,
  PAGE_READY_MESSAGE,
  type Remote,
} from '../../src/bridge/createBridge';

declare global {
  interface Window {
    /** Injected by react-native-webview. Absent in the desktop's iframe. */
    ReactNativeWebView?: { postMessage: (message: string) => void };
  }
}

function postToApp(message: string): void {
  if (window.ReactNativeWebView) {
    window.ReactNativeWebView.postMessage(message);
  } else {
    window.parent.postMessage(message, '*');
  }
}

/** Builds the page's methods with `createPage`, then tells the app that it can call them. */
export function connectToApp<HostApi>(
  createPage: (app: Remote<HostApi>) => object,
): void {
  const pageMethods = {};
  const bridge = createBridge<HostApi>(pageMethods, postToApp);
  Object.assign(pageMethods, createPage(bridge));

  // Android dispatches a non-bubbling event on `document`, which `window` sees only by capture.
  window.addEventListener(
    'message',
    ({ data, source }) => {
      if (
        typeof data === 'string' &&
        (source === null || source === window.parent)
      ) {
        bridge.receiveMessage(data);
      }
    },
    { capture: true },
  );
  postToApp(PAGE_READY_MESSAGE);
}
