import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

export const APP_SCHEME = 'app';
export const APP_URL = `${APP_SCHEME}://birchmark/`;

const contentTypesByExtension: Record<string, string> = {
  '.css': 'text/css; charset=utf-8',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.pdf': 'application/pdf',
  '.ttf': 'font/ttf',
};

/** Serves the app from its own scheme, because a file:// page could read any file. */
export class AppProtocol {
  private readonly documentsByUrl = new Map<string, Uint8Array>();

  constructor(private readonly rendererDirectory: string) {}

  /** Serves `bytes` from another origin than the app's, until the result of `loadUrl` settles. */
  async serveDocument<Result>(
    fileName: string,
    bytes: Uint8Array,
    loadUrl: (url: string) => Promise<Result>,
  ): Promise<Result> {
    const url = `${APP_SCHEME}://export/${randomUUID()}/${encodeURIComponent(fileName)}`;
    this.documentsByUrl.set(url, bytes);
    try {
      return await loadUrl(url);
    } finally {
      this.documentsByUrl.delete(url);
    }
  }

  async createResponse(url: string): Promise<Response> {
    const { pathname } = new URL(url);
    // URL parsing has resolved every "..", and the path stays percent-encoded.
    const bytes = url.startsWith(APP_URL)
      ? await fs
          .readFile(path.join(this.rendererDirectory, pathname))
          .catch(() => null)
      : this.documentsByUrl.get(url);
    const contentType = contentTypesByExtension[path.extname(pathname)];
    return bytes && contentType
      ? new Response(new Uint8Array(bytes), {
          headers: { 'Content-Type': contentType },
        })
      : new Response(null, { status: 404 });
  }
}
