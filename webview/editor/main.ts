import type { Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import type { Remote } from '../../src/bridge/createBridge';
import type { EditorHostApi, EditorPageApi } from '../../src/bridge/editorApi';
import { listenForShortcuts } from '../../src/shortcuts/domShortcuts';
import { applyAppearance } from '../shared/applyAppearance';
import { connectToApp } from '../shared/connectToApp';
import { baseExtensions } from './baseExtensions';
import { createCountReporter } from './counts/countReporter';
import { createDocumentSync, createUnloadedState } from './documentSync';
import { markdownSupport } from './markdownSupport';
import './editor.css';

// SwiftKey is reported to duplicate text through Android's EditContext API.
Object.assign(EditorView, { EDIT_CONTEXT: false });

function createEditorPage(app: Remote<EditorHostApi>): Partial<EditorPageApi> {
  const view = new EditorView({
    parent: document.body,
    state: createUnloadedState(),
  });
  view.contentDOM.addEventListener('focus', () =>
    app.notify('reportFocus', true),
  );
  view.contentDOM.addEventListener('blur', () =>
    app.notify('reportFocus', false),
  );
  listenForShortcuts(window, name => app.notify('reportShortcut', name));

  function createExtensions(): Extension {
    return [
      markdownSupport,
      baseExtensions,
      createCountReporter(counts => app.notify('reportCounts', counts)),
    ];
  }

  return {
    ...createDocumentSync(view, createExtensions, edit =>
      app.notify('reportEdit', edit),
    ),
    setAppearance: appearance => {
      applyAppearance(appearance);
      view.requestMeasure();
    },
    setFocus: isFocused => (isFocused ? view.focus() : view.contentDOM.blur()),
  };
}

connectToApp(createEditorPage);
