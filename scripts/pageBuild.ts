import { readFile } from 'node:fs/promises';
import {
  build as buildOnce,
  context,
  type BuildContext,
  type Plugin,
} from 'esbuild';
import { createLicensesDocument } from './licensesDocument';

/** Relative to the project root. The native projects and the desktop app bundle this directory. */
export const PAGES_DIRECTORY = 'build/pages';

/** KaTeX lists each font in three formats. Embedding them all would quadruple its style sheet. */
const katexWoff2Only: Plugin = {
  name: 'katex-woff2-only',
  setup: build =>
    build.onLoad({ filter: /katex\.css$/ }, async ({ path }) => ({
      contents: (await readFile(path, 'utf8')).replace(
        /,\s*url\([^)]+\) format\("(woff|truetype)"\)/g,
        '',
      ),
      loader: 'css',
    })),
};

const BROWSER_TARGETS = ['safari16.4', 'chrome110'];

/** Imports "a.css?inline" as bundled text. A sandboxed page cannot read its linked style sheets. */
const inlineCss: Plugin = {
  name: 'inline-css',
  setup: build =>
    build.onLoad({ filter: /\.css$/ }, async ({ path, suffix }) => {
      if (suffix !== '?inline') {
        return undefined;
      }
      const { outputFiles, metafile } = await buildOnce({
        entryPoints: [path],
        bundle: true,
        minify: true,
        write: false,
        metafile: true,
        target: BROWSER_TARGETS,
        loader: { '.woff2': 'dataurl' },
        plugins: [katexWoff2Only],
      });
      return {
        contents: outputFiles[0]?.text,
        loader: 'text',
        watchFiles: Object.keys(metafile.inputs),
      };
    }),
};

export async function createPageBuild(): Promise<BuildContext> {
  return context({
    entryPoints: [
      { in: 'webview/shared/fonts.css', out: 'fonts' },
      { in: 'webview/editor/index.html', out: 'editor' },
      { in: 'webview/editor/main.ts', out: 'editor' },
      { in: 'webview/renderer/index.html', out: 'renderer' },
      { in: 'webview/renderer/main.ts', out: 'renderer' },
      { in: 'webview/export/index.html', out: 'export' },
      { in: 'webview/export/main.ts', out: 'export' },
      { in: 'webview/libraries/documents.ts', out: 'documents' },
      { in: 'webview/libraries/highlight.ts', out: 'highlight' },
      { in: 'webview/libraries/katex.ts', out: 'katex' },
      { in: 'webview/libraries/mermaid.ts', out: 'mermaid' },
    ],
    outdir: PAGES_DIRECTORY,
    bundle: true,
    minify: true,
    // ES modules do not load from file:// URLs.
    format: 'iife',
    target: BROWSER_TARGETS,
    // Font URLs fail CORS in a sandboxed iframe.
    loader: { '.html': 'copy', '.woff2': 'dataurl' },
    define: {
      BUNDLED_DOCUMENTS: JSON.stringify({
        guide: await readFile('assets/markdown-guide.md', 'utf8'),
        licenses: createLicensesDocument(),
      }),
    },
    plugins: [inlineCss, katexWoff2Only],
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
