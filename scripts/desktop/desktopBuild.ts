import { build as buildWithEsbuild } from 'esbuild';
import fs from 'node:fs/promises';
import path from 'node:path';
import { createRendererViteConfig } from '../../desktop/rendererViteConfig';
import { description, name, version } from '../../package.json';
import { PAGES_DIRECTORY } from '../pageBuild';

/** Writes a complete Electron app, which needs no node_modules. The pages must be built already. */
export async function buildDesktopApp(outputDirectory: string): Promise<void> {
  // tsx would recompile a static import, which breaks the helper that Vite emits for `import()`.
  const { build: buildWithVite, mergeConfig } = await import('vite');
  const rendererDirectory = path.resolve(outputDirectory, 'renderer');
  await Promise.all([
    buildWithVite(
      mergeConfig(createRendererViteConfig('production'), {
        configFile: false,
        root: 'desktop',
        logLevel: 'error',
        build: { outDir: rendererDirectory },
      }),
    ),
    buildWithEsbuild({
      entryPoints: {
        main: 'desktop/electronMain.ts',
        preload: 'desktop/electronPreload.ts',
      },
      outdir: outputDirectory,
      bundle: true,
      platform: 'node',
      external: ['electron'],
    }),
  ]);
  await fs.cp(PAGES_DIRECTORY, path.join(rendererDirectory, 'pages'), {
    recursive: true,
  });
  await fs.writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify({
      name,
      productName: 'Birchmark',
      author: 'Birchmark',
      version,
      description,
      main: 'main.js',
    }),
  );
}
