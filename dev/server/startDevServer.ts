import { cpSync, existsSync } from 'node:fs';
import path from 'node:path';
import { createServer } from 'vite';
import { createPageBuild } from '../../scripts/pageBuild';
import { createDevServerPlugin } from './devServerPlugin';
import { createViteConfig } from './viteConfig';

const DEFAULT_DEV_ROOT = '.dev-root';

async function startDevServer(): Promise<void> {
  const devRoot = process.env.BIRCHMARK_DEV_ROOT ?? DEFAULT_DEV_ROOT;
  if (devRoot === DEFAULT_DEV_ROOT && !existsSync(devRoot)) {
    cpSync('dev/samples', devRoot, { recursive: true });
  }
  if (!existsSync(devRoot)) {
    throw new Error(
      `BIRCHMARK_DEV_ROOT must be an existing directory, received ${devRoot}`,
    );
  }

  const pageBuild = await createPageBuild();
  await pageBuild.rebuild();
  await pageBuild.watch();

  const server = await createServer(
    createViteConfig('development', [createDevServerPlugin(devRoot)]),
  );
  await server.listen();
  console.log(`Birchmark is editing the folders in ${path.resolve(devRoot)}`);
  server.printUrls();
}

void startDevServer();
