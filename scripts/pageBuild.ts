import { context, type BuildContext } from 'esbuild';

/** Relative to the project root. The native projects and the desktop app bundle this directory. */
export const PAGES_DIRECTORY = 'build/pages';

export function createPageBuild(): Promise<BuildContext> {
  return context({
    entryPoints: [
      { in: 'webview/shared/fonts.css', out: 'fonts' },
      { in: 'webview/editor/index.html', out: 'editor' },
      { in: 'webview/editor/main.ts', out: 'editor' },
    ],
    outdir: PAGES_DIRECTORY,
    bundle: true,
    minify: true,
    // ES modules do not load from file:// URLs.
    format: 'iife',
    target: ['safari16.4', 'chrome110'],
    // Font URLs fail CORS in a sandboxed iframe.
    loader: { '.html': 'copy', '.woff2': 'dataurl' },
  });
}

export async function buildPagesOnce(): Promise<void> {
  const pageBuild = await createPageBuild();
  try {
    await pageBuild.rebuild();
  } finally {
    await pageBuild.dispose();
  }
}
