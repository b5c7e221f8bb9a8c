import { encode } from '@msgpack/msgpack';
import type { Page } from '@playwright/test';

/** Makes each later call of a `FolderStore` method fail with `errorCode`. */
export function failFileOperation(
  page: Page,
  method: string,
  errorCode: string,
) {
  return page.route(`**/api/${method}`, route =>
    route.fulfill({ body: Buffer.from(encode({ errorCode, message: '' })) }),
  );
}

/** Leaves each later call of a `FolderStore` method unanswered. */
export function stallFileOperation(page: Page, method: string) {
  return page.route(`**/api/${method}`, () => undefined);
}
