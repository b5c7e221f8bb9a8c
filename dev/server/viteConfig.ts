import { mergeConfig, type InlineConfig, type Plugin } from 'vite';
import { createRendererViteConfig } from '../../desktop/rendererViteConfig';

export function createViteConfig(
  mode: 'development' | 'production',
  plugins: Plugin[] = [],
): InlineConfig {
  return mergeConfig(createRendererViteConfig(mode), {
    configFile: false,
    root: 'dev',
    cacheDir: '../build/vite-cache',
    logLevel: mode === 'development' ? 'info' : 'error',
    plugins,
    server: {
      host: '127.0.0.1',
      port: Number(process.env.PORT ?? 5173),
      strictPort: true,
      cors: false,
    },
    preview: { port: 0 },
    build: { outDir: '../build/preview' },
  });
}
