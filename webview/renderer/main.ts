import type { Remote } from '../../src/bridge/createBridge';
import type {
  RendererHostApi,
  RendererPageApi,
} from '../../src/bridge/rendererApi';
import { listenForShortcuts } from '../../src/shortcuts/domShortcuts';
import { loadLibrary } from '../content/loadLibrary';
import { applyAppearance } from '../shared/applyAppearance';
import { connectToApp } from '../shared/connectToApp';
import { handleClick } from './handleClick';
import { Preview } from './Preview';
import './styles/screen.css';

/** The page never navigates. Android would allow it if the app took 250 ms to refuse. */
function cancelLinkDefault(event: Event): void {
  if (event.target instanceof Element && event.target.closest('a[*|href]')) {
    event.preventDefault();
  }
}

function createRendererPage(app: Remote<RendererHostApi>): RendererPageApi {
  let preview: Preview | undefined;

  for (const eventName of ['click', 'auxclick', 'dragstart']) {
    document.addEventListener(eventName, cancelLinkDefault);
  }
  document.addEventListener('click', ({ target }) => {
    if (preview && target instanceof Element) {
      handleClick(preview, target, link => app.notify('openLink', link));
    }
  });
  document.addEventListener('copy', () => preview?.view.renderSelection());
  listenForShortcuts(window, name => app.notify('reportShortcut', name));

  function openPreview(documentId: string): Preview {
    if (preview?.documentId !== documentId) {
      preview?.destroy();
      preview = new Preview(documentId, app);
    }
    return preview;
  }

  function scrollToLine(scrollLine: number): void {
    preview?.viewport.scrollToLine(scrollLine - 1);
  }

  return {
    setAppearance: applyAppearance,
    scrollToLine,
    renderDocument: ({ documentId, revision, text }, scrollLine) => {
      openPreview(documentId).setText(text, revision);
      if (scrollLine !== null) {
        scrollToLine(scrollLine);
      }
    },
    renderBundledDocument: async name => {
      const documents = await loadLibrary('documentsLibrary');
      openPreview(name).setText(documents[name], 0);
    },
    saveTableOrder: () => void preview?.saveTableOrder(),
    getTableSorts: () => preview?.tableSorts ?? [],
  };
}

connectToApp(createRendererPage);
