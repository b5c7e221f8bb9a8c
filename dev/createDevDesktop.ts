import { decodeMultiStream } from '@msgpack/msgpack';
import type { IpcRequest, IpcResponse } from '../desktop/ipc';
import { createDesktopService } from '../desktop/renderer/createDesktopService';
import type { WindowEvent } from '../desktop/windowApi';
import type { DesktopService } from '../src/services/DesktopService';
import { logFailure } from '../src/utils/logFailure';
import { sendDevRequest } from './devClient';
import type { DevWindowEvent } from './server/windowMiddleware';

/**
 * Runs the desktop's own service against the dev server. Revealing logs the
 * path, a "requestclose" event on `window` acts as the close button, and a
 * closed window is a blank page.
 */
export function createDevDesktop(): DesktopService {
  const baseUrl = `/api/windows/${crypto.randomUUID()}`;
  const eventResponse = fetch(`${baseUrl}/events`, { method: 'POST' });
  const listeners = new Set<(event: WindowEvent) => void>();

  async function sendRequest(request: IpcRequest): Promise<IpcResponse> {
    await eventResponse;
    return sendDevRequest(request, baseUrl);
  }

  function handleEvent(event: DevWindowEvent): void {
    switch (event.type) {
      case 'pathRevealed':
        console.info('Revealed', event.entryPath);
        break;
      case 'textCopied':
        navigator.clipboard
          .writeText(event.text)
          .catch((error: unknown) => logFailure('writeText', error));
        break;
      case 'windowClosed':
        location.assign('about:blank');
        break;
      default:
        listeners.forEach(listener => listener(event));
    }
  }

  async function receiveEvents(): Promise<void> {
    const { body } = await eventResponse;
    for await (const event of body ? decodeMultiStream(body) : []) {
      handleEvent(event as DevWindowEvent);
    }
  }

  receiveEvents().catch((error: unknown) => logFailure('receiveEvents', error));
  window.addEventListener(
    'requestclose',
    () => void sendRequest({ method: 'requestClose', args: [] }),
  );

  return createDesktopService({
    sendRequest,
    addEventListener: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  });
}
