import { createRoot } from 'react-dom/client';
import { Appearance } from 'react-native';
import App from '../../App';
import type { AppServices } from '../../src/services/AppServices';
import { startKeyboardNavigation } from './keyboardNavigation';
import { applyWindowTheme } from './launchTheme';
import { startTooltips } from './tooltips';
import './window.css';

/** The browser's default action for a dropped file is to open it in place of the app. */
function rejectDroppedFiles(event: DragEvent): void {
  if (event.dataTransfer?.types.includes('Files')) {
    event.preventDefault();
    event.dataTransfer.dropEffect = 'none';
  }
}

export function mountApp(services: AppServices): void {
  applyWindowTheme();
  Appearance.addChangeListener(applyWindowTheme);
  window.addEventListener('dragover', rejectDroppedFiles);
  window.addEventListener('drop', rejectDroppedFiles);
  startKeyboardNavigation();
  if (services.desktop) {
    startTooltips();
  }

  const container = document.body.appendChild(document.createElement('main'));
  createRoot(container).render(<App services={services} />);
}
