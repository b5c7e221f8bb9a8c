import { decode, encode } from '@msgpack/msgpack';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';
import type { Connect } from 'vite';
import { handleRequest, type IpcRequest } from '../../desktop/ipc';

export function rejectForeignOrigin(
  { headers, socket }: IncomingMessage,
  response: ServerResponse,
  next: Connect.NextFunction,
): void {
  // Built from the socket, because DNS rebinding controls the Host header.
  const isOwnOrigin = ['127.0.0.1', 'localhost'].some(
    host => headers.origin === `http://${host}:${socket.localPort}`,
  );
  if (isOwnOrigin) {
    next();
  } else {
    response.writeHead(403).end();
  }
}

export function createApiMiddleware(
  handlers: object,
): Connect.NextHandleFunction {
  async function answerRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const ipcRequest = decode(await buffer(request)) as IpcRequest;
    response.setHeader('Content-Type', 'application/vnd.msgpack');
    response.end(encode(await handleRequest(handlers, ipcRequest)));
  }
  return (request, response, next) =>
    void answerRequest(request, response).catch(next);
}
