import { createBirpc } from 'birpc';
import { logFailure } from '../utils/logFailure';

/** A page's first message. A WebView drops messages that are sent before it. */
export const PAGE_READY_MESSAGE = 'ready';

export type ArgumentsOf<Method> = Method extends (
  ...args: infer Arguments
) => unknown
  ? Arguments
  : never;
export type ResultOf<Method> = Method extends (...args: never[]) => infer Result
  ? Awaited<Result>
  : never;

/**
 * Calls the methods of `Api` on the other side of a bridge, in order. Arguments
 * and results cross as JSON, so they use null and never undefined.
 */
export interface Remote<Api> {
  /** Calls a method without waiting for it. */
  notify: <Name extends keyof Api & string>(
    name: Name,
    ...args: ArgumentsOf<Api[Name]>
  ) => void;
  /** Rejects if the method throws or the bridge closes. It has no timeout. */
  request: <Name extends keyof Api & string>(
    name: Name,
    ...args: ArgumentsOf<Api[Name]>
  ) => Promise<ResultOf<Api[Name]>>;
}

export interface Bridge<Api> extends Remote<Api> {
  receiveMessage: (message: string) => void;
  close: () => void;
}

function serializeMessage(message: unknown): string {
  return JSON.stringify(message, (_key, value: unknown) =>
    value instanceof Error ? String(value) : value,
  );
}

export function createBridge<Api>(
  handlers: object,
  postMessage: (message: string) => void,
): Bridge<Api> {
  let handleMessage: ((message: string) => void) | undefined;
  const rpc = createBirpc<Record<string, unknown>, object, false>(handlers, {
    proxify: false,
    timeout: -1,
    post: postMessage,
    on: listener => {
      handleMessage = listener;
    },
    serialize: serializeMessage,
    deserialize: JSON.parse,
    onFunctionError: (error, name) => logFailure(name, error),
  });

  return {
    notify: (method, ...args) => {
      rpc
        .$callRaw({ method, args, event: true })
        .catch((error: unknown) => logFailure(method, error));
    },
    request: async (method, ...args) => {
      try {
        return (await rpc.$callRaw({ method, args })) as ResultOf<
          Api[typeof method]
        >;
      } catch (cause) {
        throw new Error(`${method} failed: ${String(cause)}`, { cause });
      }
    },
    receiveMessage: message => handleMessage?.(message),
    close: () => rpc.$close(),
  };
}
