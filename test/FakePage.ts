import { createBridge, PAGE_READY_MESSAGE } from '../src/bridge/createBridge';

/** A page at the far end of the real bridge. It records each call, and runs those in `methods`. */
export class FakePage {
  readonly calls: { method: string; args: unknown[] }[] = [];
  /** The page's end of the bridge. Null while the page is not loaded. */
  app = null;

  constructor(public methods = {}) {}

  loadPage(postToApp: (message: string) => void) {
    const recorder = new Proxy(
      {},
      {
        get:
          (_target, method: string) =>
          (...args) => {
            this.calls.push({ method, args });
            return this.methods[method]?.(...args);
          },
      },
    );
    this.app = createBridge(recorder, postToApp);
    postToApp(PAGE_READY_MESSAGE);
  }

  getLastArguments(method: string) {
    return this.calls.findLast(call => call.method === method)?.args;
  }
}
