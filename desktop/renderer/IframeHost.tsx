import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type ReactElement,
} from 'react';
import type { WebViewHostProps } from '../../src/services/WebViewHost';

/** Hosts a page in an iframe that has an opaque origin, so it can reach the app only by message. */
export default function IframeHost({
  ref,
  pageName,
  title,
  onMessage,
}: WebViewHostProps): ReactElement {
  const iframe = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: message =>
        iframe.current?.contentWindow?.postMessage(message, '*'),
      requestFocus: () => iframe.current?.focus(),
    }),
    [],
  );

  const receiveMessage = useEffectEvent(({ source, data }: MessageEvent) => {
    if (source === iframe.current?.contentWindow && typeof data === 'string') {
      onMessage(data);
    }
  });

  useEffect(() => {
    window.addEventListener('message', receiveMessage);
    return () => window.removeEventListener('message', receiveMessage);
  }, []);

  return (
    <iframe
      ref={iframe}
      title={title}
      src={`pages/${pageName}.html`}
      sandbox="allow-scripts"
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0 }}
    />
  );
}
