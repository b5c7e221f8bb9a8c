import react from '@vitejs/plugin-react';
import type { UserConfig } from 'vite';

// Libraries ship their DOM implementations as `.web.*` files. The app's own source has none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** The Vite settings that run a React Native app through react-native-web. */
export function createRendererViteConfig(mode: string): UserConfig {
  return {
    plugins: [react()],
    define: {
      __DEV__: JSON.stringify(mode === 'development'),
      global: 'globalThis',
    },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
    // The bundle loads from disk, so its size costs no download.
    build: {
      emptyOutDir: true,
      chunkSizeWarningLimit: 4000,
      reportCompressedSize: false,
    },
  };
}
