import { useEffect, useRef, useState, type ReactElement } from 'react';
import {
  createBridge,
  PAGE_READY_MESSAGE,
  type Bridge,
} from '../bridge/createBridge';
import type { PageApi, PageConnection } from '../bridge/pageApi';
import type { PageName, WebViewHandle } from '../services/WebViewHost';
import { useServices } from '../store/hooks';
import { usePageAppearance } from './usePageAppearance';

interface PageViewProps<Api> {
  pageName: PageName;
  title: string;
  /** The methods that the page can call. Read once per page load. */
  host: object;
  /** Gets the page each time it loads, and null when it crashes or unmounts. Must be stable. */
  onConnectionChange: (page: PageConnection<Api> | null) => void;
}

/** Shows a bundled page, keeps its appearance current and remounts it after a crash. */
export default function PageView<Api extends PageApi>({
  pageName,
  title,
  host,
  onConnectionChange,
}: PageViewProps<Api>): ReactElement {
  const { WebViewHost } = useServices();
  const appearance = usePageAppearance();
  const webView = useRef<WebViewHandle>(null);
  const bridge = useRef<Bridge<PageApi>>(null);
  const [crashCount, setCrashCount] = useState(0);

  useEffect(
    () => bridge.current?.notify('setAppearance', appearance),
    [appearance],
  );

  useEffect(
    () => () => {
      bridge.current?.close();
      bridge.current = null;
      onConnectionChange(null);
    },
    [crashCount, onConnectionChange],
  );

  function connectPage(): void {
    const page = createBridge<Api>(host, message =>
      webView.current?.postMessage(message),
    );
    bridge.current?.close();
    bridge.current = page;
    bridge.current.notify('setAppearance', appearance);
    onConnectionChange({
      ...page,
      requestFocus: () => webView.current?.requestFocus(),
    });
  }

  return (
    <WebViewHost
      key={crashCount}
      ref={webView}
      pageName={pageName}
      title={title}
      onMessage={message =>
        message === PAGE_READY_MESSAGE
          ? connectPage()
          : bridge.current?.receiveMessage(message)
      }
      onCrash={() => setCrashCount(crashCount + 1)}
    />
  );
}
