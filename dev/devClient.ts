import { decode, encode } from '@msgpack/msgpack';
import {
  createIpcClient,
  type IpcRequest,
  type IpcResponse,
} from '../desktop/ipc';
import type { DevApi } from './server/devHandlers';

/** Stands in for Electron's IPC. MessagePack carries bytes without base64. */
export async function sendDevRequest(
  request: IpcRequest,
  baseUrl = '/api',
): Promise<IpcResponse> {
  const response = await fetch(`${baseUrl}/${request.method}`, {
    method: 'POST',
    body: encode(request),
  });
  return decode(await response.arrayBuffer()) as IpcResponse;
}

export const devClient = createIpcClient<DevApi>(sendDevRequest, [
  'listPickableFolders',
]);
