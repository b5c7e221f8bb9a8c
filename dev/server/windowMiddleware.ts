import { encode } from '@msgpack/msgpack';
import type { ServerResponse } from 'node:http';
import type { Connect } from 'vite';
import type { ResolveRootPath } from '../../desktop/main/entryPaths';
import { WindowSession } from '../../desktop/main/WindowSession';
import type { WindowEvent } from '../../desktop/windowApi';
import { createApiMiddleware } from './apiMiddleware';

/** Adds the actions that Electron performs itself, and that the dev server leaves to the tab. */
export type DevWindowEvent =
  | WindowEvent
  | { type: 'pathRevealed'; entryPath: string }
  | { type: 'textCopied'; text: string }
  | { type: 'windowClosed' };

/**
 * Stands in for Electron's main process. "/<windowId>/events" opens a session
 * and streams its events, and "/<windowId>/<method>" calls one of its handlers.
 */
export function createWindowMiddleware(
  resolveRootPath: ResolveRootPath,
): Connect.NextHandleFunction {
  const middlewaresByWindowId = new Map<string, Connect.NextHandleFunction>();

  function openSession(windowId: string, response: ServerResponse): void {
    function sendEvent(event: DevWindowEvent): void {
      response.write(encode(event));
    }

    const session = new WindowSession(
      {
        sendEvent,
        revealPath: entryPath => sendEvent({ type: 'pathRevealed', entryPath }),
        copyText: text => sendEvent({ type: 'textCopied', text }),
        closeWindow: requestClose,
      },
      resolveRootPath,
    );

    function requestClose(): void {
      if (session.requestClose()) {
        sendEvent({ type: 'windowClosed' });
      }
    }

    middlewaresByWindowId.set(
      windowId,
      createApiMiddleware({ ...session.handlers, requestClose }),
    );
    response.on('close', () => {
      session.resetState();
      middlewaresByWindowId.delete(windowId);
    });
    response.setHeader('Content-Type', 'application/vnd.msgpack');
    response.flushHeaders();
  }

  return (request, response, next) => {
    const [, windowId = '', method] = (request.url ?? '').split('/');
    const answerRequest = middlewaresByWindowId.get(windowId);
    if (method === 'events') {
      openSession(windowId, response);
    } else if (answerRequest) {
      answerRequest(request, response, next);
    } else {
      response.writeHead(404).end();
    }
  };
}
