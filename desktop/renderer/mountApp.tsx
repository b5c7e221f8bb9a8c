import { createRoot } from 'react-dom/client';
import App from '../../App';
import type { AppServices } from '../../src/services/AppServices';
import { paintLaunchBackground } from './launchTheme';
import './window.css';

export function mountApp(services: AppServices): void {
  paintLaunchBackground();
  const container = document.body.appendChild(document.createElement('main'));
  createRoot(container).render(<App services={services} />);
}
