import {
  FileError,
  getFileErrorCode,
  type FileErrorCode,
} from '../src/services/FileError';

export interface IpcRequest {
  method: string;
  args: unknown[];
}

/** An error's `code` does not survive a process boundary, so failures cross as values. */
export type IpcResponse =
  { value: unknown } | { errorCode: FileErrorCode; message: string };

export type SendRequest = (request: IpcRequest) => Promise<IpcResponse>;

/** Calls the requested method of `handlers`. It never rejects. */
export async function handleRequest(
  handlers: object,
  { method, args }: IpcRequest,
): Promise<IpcResponse> {
  try {
    const handler: unknown = Object.getOwnPropertyDescriptor(
      handlers,
      method,
    )?.value;
    if (typeof handler !== 'function') {
      throw new Error(`Unknown IPC method: ${method}`);
    }
    return { value: await Reflect.apply(handler, handlers, args) };
  } catch (error) {
    return { errorCode: getFileErrorCode(error), message: String(error) };
  }
}

/** Returns an object whose methods call the same-named handlers in the other process. */
export function createIpcClient<Api extends object>(
  sendRequest: SendRequest,
  methods: (keyof Api & string)[],
): Api {
  async function callMethod(method: string, args: unknown[]): Promise<unknown> {
    const response = await sendRequest({ method, args });
    if ('errorCode' in response) {
      throw new FileError(
        response.errorCode,
        method,
        '(IPC)',
        response.message,
      );
    }
    return response.value;
  }
  return Object.fromEntries(
    methods.map(method => [
      method,
      (...args: unknown[]) => callMethod(method, args),
    ]),
  ) as Api;
}
