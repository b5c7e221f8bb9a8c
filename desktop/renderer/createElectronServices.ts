import type { AppServices } from '../../src/services/AppServices';
import type { MainConnection } from '../windowApi';
import { createDesktopService } from './createDesktopService';
import { createDomServices } from './createDomServices';

export function createElectronServices(
  connection: MainConnection,
): AppServices {
  const services = createDomServices(connection.sendRequest);
  return {
    ...services,
    desktop: createDesktopService(connection),
    shortcutSource: {
      addListener: listener => {
        const removeKeyListener = services.shortcutSource.addListener(listener);
        const removeMenuListener = connection.addEventListener(event => {
          if (event.type === 'menuItemSelected') {
            listener(event.name);
          }
        });
        return () => {
          removeKeyListener();
          removeMenuListener();
        };
      },
    },
    setLaunchTheme: theme => {
      services.setLaunchTheme(theme);
      void connection.sendRequest({ method: 'setTheme', args: [theme] });
    },
  };
}
