import sirv from 'sirv';
import type { Connect, Plugin } from 'vite';
import { PAGES_DIRECTORY } from '../../scripts/pageBuild';
import { createApiMiddleware, rejectForeignOrigin } from './apiMiddleware';
import { createDevHandlers, createRootResolver } from './devHandlers';
import { createWindowMiddleware } from './windowMiddleware';

/** Serves the file API for `devRoot`, and the same page bundles that the apps ship. */
export function createDevServerPlugin(devRoot: string): Plugin {
  function addRoutes({ middlewares }: { middlewares: Connect.Server }): void {
    middlewares.use('/api', rejectForeignOrigin);
    middlewares.use(
      '/api/windows',
      createWindowMiddleware(createRootResolver(devRoot)),
    );
    middlewares.use('/api', createApiMiddleware(createDevHandlers(devRoot)));
    middlewares.use('/pages', sirv(PAGES_DIRECTORY, { dev: true, etag: true }));
  }
  return {
    name: 'birchmark-dev-server',
    configureServer: addRoutes,
    configurePreviewServer: addRoutes,
  };
}
