import { MainBundlePath } from '@dr.pogodin/react-native-fs';
import { useId, useImperativeHandle, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { WebView, type WebViewProps } from 'react-native-webview';
import NativeSystemUi from '../../modules/platform/src/NativeSystemUi';
import type { WebViewHostProps } from '../services/WebViewHost';
import { getFileUrl } from './getFileUrl';

const PAGES_URL = getFileUrl(
  `${Platform.OS === 'ios' ? MainBundlePath : '/android_asset'}/pages/`,
);

const androidProps: WebViewProps = {
  // The app applies the system's font scale itself.
  textZoom: 100,
  // The default of 8 px would enlarge the 1 px text that hides a table's pipes.
  minimumFontSize: 1,
  overScrollMode: 'never',
  // A new window would load its URL without asking onShouldStartLoadWithRequest.
  setSupportMultipleWindows: false,
};

const iosProps: WebViewProps = {
  allowingReadAccessToURL: PAGES_URL,
  hideKeyboardAccessoryView: true,
  keyboardDisplayRequiresUserAction: false,
  // The screen already resizes the page for the keyboard and the safe area.
  removeIosKeyboardObserver: true,
  automaticallyAdjustContentInsets: false,
  // The library would restore the status bar style that it saw on mount, also after a theme change.
  autoManageStatusBarEnabled: false,
  dataDetectorTypes: ['none'],
  // Both features make network requests.
  allowsLinkPreview: false,
  fraudulentWebsiteWarningEnabled: false,
};

export default function NativeWebViewHost({
  ref,
  pageName,
  title,
  onMessage,
  onCrash,
}: WebViewHostProps): ReactElement {
  const webView = useRef<WebView>(null);
  const nativeId = useId();
  const fileName = `${pageName}.html`;

  useImperativeHandle(
    ref,
    () => ({
      postMessage: message => webView.current?.postMessage(message),
      // Unconditional, because Android's Back hides the keyboard and leaves the page focused.
      requestFocus: () => {
        webView.current?.requestFocus();
        NativeSystemUi.showSoftInput(nativeId);
      },
    }),
    [nativeId],
  );

  return (
    <WebView
      {...(Platform.OS === 'ios' ? iosProps : androidProps)}
      ref={webView}
      nativeID={nativeId}
      accessibilityLabel={title}
      source={{ uri: PAGES_URL + fileName }}
      // The library hands a URL outside this list to the system, without asking the handler below.
      originWhitelist={['*']}
      // iOS can report the page's own path with a "/private" prefix added or removed.
      onShouldStartLoadWithRequest={({ url }) =>
        url.startsWith('file:///') && url.endsWith(`/pages/${fileName}`)
      }
      onMessage={event => onMessage(event.nativeEvent.data)}
      onRenderProcessGone={onCrash}
      onContentProcessDidTerminate={onCrash}
      // The editor scrolls an inner element, and iOS would also scroll the page to reveal the caret.
      scrollEnabled={pageName !== 'editor'}
      webviewDebuggingEnabled={__DEV__}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: 'transparent' },
});
