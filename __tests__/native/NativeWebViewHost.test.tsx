import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { Commands } from 'react-native-webview/lib/RNCWebViewNativeComponent';
import { systemUi, webViewModule } from '../../test/fakeNativeModules';
import NativeWebViewHost from '../../src/native/NativeWebViewHost';

const pagesUrl = Platform.select({
  android: 'file:///android_asset/pages/',
  ios: 'file:///My%20Apps/Birchmark.app/pages/',
});

async function renderHost() {
  const props = { ref: createRef(), onMessage: jest.fn(), onCrash: jest.fn() };
  await render(
    <NativeWebViewHost {...props} pageName="editor" title="Markdown editor" />,
  );
  return { ...props, webView: screen.getByLabelText('Markdown editor') };
}

it('loads the bundled page', async () => {
  const { webView } = await renderHost();

  expect(webView.props.newSource.uri).toBe(`${pagesUrl}editor.html`);
});

it('has a transparent background', async () => {
  const { webView } = await renderHost();

  expect(webView).toHaveStyle({ backgroundColor: 'transparent' });
});

it("turns off the platform's own adjustments of the page", async () => {
  const { webView } = await renderHost();

  expect(webView.props).toMatchObject(
    Platform.select({
      android: { textZoom: 100, minimumFontSize: 1 },
      ios: {
        removeIosKeyboardObserver: true,
        automaticallyAdjustContentInsets: false,
      },
    }),
  );
});

it('keeps the page from other files and from the network', async () => {
  const { webView } = await renderHost();

  expect(webView.props).toMatchObject(
    Platform.select({
      android: { allowFileAccess: false, setSupportMultipleWindows: false },
      ios: {
        allowingReadAccessToURL: pagesUrl,
        allowsLinkPreview: false,
        fraudulentWebsiteWarningEnabled: false,
      },
    }),
  );
});

it.each([
  [`${pagesUrl}editor.html`, true],
  [`${pagesUrl}renderer.html`, false],
  ['https://example.com/pages/editor.html', false],
  ['mailto:someone@example.com', false],
  ['about:blank', false],
])('answers a navigation to %s with %s', async (url, isAllowed) => {
  const { webView } = await renderHost();

  await fireEvent(webView, 'shouldStartLoadWithRequest', {
    nativeEvent: { url, lockIdentifier: 7 },
  });

  expect(webViewModule.shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(
    isAllowed,
    7,
  );
});

it('delivers a message from the page', async () => {
  const { webView, onMessage } = await renderHost();

  await fireEvent(webView, 'message', { nativeEvent: { data: 'ready' } });

  expect(onMessage).toHaveBeenCalledWith('ready');
});

it('posts a message to the page', async () => {
  const postMessage = jest.spyOn(Commands, 'postMessage').mockReturnValue();
  const { ref } = await renderHost();

  ref.current.postMessage('hello');

  expect(postMessage).toHaveBeenCalledWith(expect.anything(), 'hello');
});

it('reports a terminated page process', async () => {
  const { webView, onCrash } = await renderHost();

  await fireEvent(
    webView,
    Platform.select({
      android: 'renderProcessGone',
      ios: 'contentProcessDidTerminate',
    }),
    { nativeEvent: {} },
  );

  expect(onCrash).toHaveBeenCalledTimes(1);
});

it('opens the soft keyboard for its own view on every focus request', async () => {
  jest.spyOn(Commands, 'requestFocus').mockReturnValue();
  const { webView, ref } = await renderHost();

  ref.current.requestFocus();
  ref.current.requestFocus();

  const { nativeID } = webView.props;
  expect(systemUi.showSoftInput.mock.calls).toEqual([[nativeID], [nativeID]]);
});
