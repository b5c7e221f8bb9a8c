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
    // Vite's own route would open any path in an editor.
    middlewares.use('/__open-in-editor', (_request, response) =>
      response.writeHead(404).end(),
    );
  }
  return {
    name: 'birchmark-dev-server',
    // By default Vite serves the whole project, which contains the default `devRoot`.
    // It still serves each module that the app imports.
    config: () => ({
      server: {
        fs: { allow: ['.', '../assets'] },
      },
    }),
    configureServer: addRoutes,
    configurePreviewServer: addRoutes,
  };
}
