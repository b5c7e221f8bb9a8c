import type { Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import type { Remote } from '../../src/bridge/createBridge';
import type { EditorHostApi, EditorPageApi } from '../../src/bridge/editorApi';
import { listenForShortcuts } from '../../src/shortcuts/domShortcuts';
import { createImageRenderer } from '../content/image';
import { applyAppearance } from '../shared/applyAppearance';
import { connectToApp } from '../shared/connectToApp';
import { baseExtensions } from './baseExtensions';
import { createFormattingApi } from './commands/createFormattingApi';
import { getFormatState } from './commands/formatState';
import { createStateReporter } from './commands/stateReporter';
import { typingRules } from './commands/typingRules';
import { createCountReporter } from './counts/countReporter';
import { createDocumentSync, createUnloadedState } from './documentSync';
import { createFindApi } from './find/createFindApi';
import { createFindExtension } from './find/findExtension';
import { listHeadings } from './headings';
import { createLinkOpener } from './links/linkOpener';
import { createNoteCompletion } from './links/noteCompletion';
import { markdownLanguage } from './markdown/markdownLanguage';
import { markedRange, markRange } from './markedRange';
import { createModeSwitch } from './modeSwitch';
import { createPhotoInput } from './photos/photoInput';
import { imageRenderer } from './rich/constructs/image';
import { createScrollReporter, scrollToLine } from './scrollLine';
import './editor.css';

// SwiftKey is reported to duplicate text through Android's EditContext API.
Object.assign(EditorView, { EDIT_CONTEXT: false });

function createEditorPage(app: Remote<EditorHostApi>): EditorPageApi {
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

  const modeSwitch = createModeSwitch(view);
  const photoInput = createPhotoInput(view, {
    saveImage: (documentId, image) =>
      app.request('saveImage', documentId, image),
    reportUnusableImage: byteCount =>
      app.notify('reportUnusableImage', byteCount),
  });

  function createExtensions(): Extension {
    return [
      markdownLanguage,
      modeSwitch.createExtension(),
      photoInput.extension,
      markedRange,
      imageRenderer.of(
        createImageRenderer(reference => app.request('readImage', reference)),
      ),
      createLinkOpener(reference => app.notify('openLink', reference)),
      createNoteCompletion(() => app.request('listNoteSuggestions')),
      createScrollReporter((...report) =>
        app.notify('reportScroll', ...report),
      ),
      baseExtensions,
      createCountReporter(counts => app.notify('reportCounts', counts)),
      typingRules,
      createStateReporter(getFormatState, formatState =>
        app.notify('reportFormatState', formatState),
      ),
      createFindExtension(app),
    ];
  }

  return {
    ...createDocumentSync(view, createExtensions, edit =>
      app.notify('reportEdit', edit),
    ),
    ...createFormattingApi(view),
    ...createFindApi(view),
    setAppearance: appearance => {
      applyAppearance(appearance);
      view.requestMeasure();
    },
    setFocus: isFocused => (isFocused ? view.focus() : view.contentDOM.blur()),
    setMode: modeSwitch.setMode,
    scrollToLine: scrollLine => scrollToLine(view, scrollLine),
    getHeadings: () => listHeadings(view.state.doc),
    markRange: range => markRange(view, range),
    insertPhoto: photoInput.insertPhoto,
  };
}

connectToApp(createEditorPage);
