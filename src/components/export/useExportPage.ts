import { useCallback, useRef, useState } from 'react';
import type { Remote } from '../../bridge/createBridge';
import type { ExportPageApi } from '../../bridge/exportApi';

type Connection = Remote<ExportPageApi>;

export interface ExportPage {
  /** Null while the page is loading. */
  connection: Connection | null;
  /** The React key of the page's view. */
  reloadCount: number;
  setConnection: (connection: Connection | null) => void;
  waitForConnection: () => Promise<Connection>;
  reloadPage: () => void;
}

/** Shares the sheet's page between the thumbnail, which mounts it, and an export that needs it. */
export function useExportPage(): ExportPage {
  const [connection, storeConnection] = useState<Connection | null>(null);
  const [reloadCount, setReloadCount] = useState(0);
  const resolveWait = useRef<(connection: Connection) => void>(null);

  const setConnection = useCallback((newConnection: Connection | null) => {
    storeConnection(newConnection);
    if (newConnection) {
      resolveWait.current?.(newConnection);
    }
  }, []);

  return {
    connection,
    reloadCount,
    setConnection,
    waitForConnection: async () =>
      connection ??
      new Promise(resolve => {
        resolveWait.current = resolve;
      }),
    reloadPage: () => setReloadCount(count => count + 1),
  };
}
