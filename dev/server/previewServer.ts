import type { AddressInfo } from 'node:net';
import { preview } from 'vite';
import { buildPagesOnce } from '../../scripts/pageBuild';
import { createDevServerPlugin } from './devServerPlugin';
import { createViteConfig } from './viteConfig';

export interface PreviewServer {
  url: string;
  close: () => Promise<void>;
}

/** Builds the pages and a production bundle of the browser preview, for tests and benchmarks. */
export async function buildPreview(): Promise<void> {
  // tsx would recompile a static import, which breaks the helper that Vite emits for `import()`.
  const { build } = await import('vite');
  await Promise.all([buildPagesOnce(), build(createViteConfig('production'))]);
}

/** Serves the result of `buildPreview` on a free port, editing the files under `devRoot`. */
export async function startPreviewServer(
  devRoot: string,
): Promise<PreviewServer> {
  const server = await preview(
    createViteConfig('production', [createDevServerPlugin(devRoot)]),
  );
  const { port } = server.httpServer.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => server.close() };
}
