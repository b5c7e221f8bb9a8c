import { history, isolateHistory } from '@codemirror/commands';
import {
  Compartment,
  EditorState,
  StateField,
  Transaction,
  type Extension,
} from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import type { DocumentSyncApi } from '../../src/bridge/editorApi';
import type { DocumentEdit, DocumentVersion } from '../../src/bridge/pageApi';
import { diffTexts } from '../../src/text/textDiff';
import { listChanges } from './listChanges';

/** Absent from the state while no document is loaded. */
const versionField = StateField.define<DocumentVersion>({
  create: () => ({ documentId: '', revision: 0 }),
  update: (version, transaction) =>
    transaction.docChanged || isReload(transaction)
      ? { ...version, revision: version.revision + 1 }
      : version,
});

const historyCompartment = new Compartment();

/** Returns an empty string while no document is loaded. */
export function getDocumentId(state: EditorState): string {
  return state.field(versionField, false)?.documentId ?? '';
}

export function isReload(transaction: Transaction): boolean {
  return transaction.annotation(Transaction.remote) === true;
}

function createEditReporter(
  reportEdit: (edit: DocumentEdit) => void,
): Extension {
  return EditorView.updateListener.of(({ transactions }) => {
    for (const transaction of transactions) {
      if (transaction.docChanged && !isReload(transaction)) {
        reportEdit({
          ...transaction.startState.field(versionField),
          changes: listChanges(transaction.changes),
        });
      }
    }
  });
}

/** Changes only the lines that differ, so that CodeMirror keeps the caret and reuses its syntax tree. */
function replaceText(view: EditorView, text: string): void {
  const oldText = view.state.doc.toString();
  const isEndVisible =
    view.documentTop + view.lineBlockAt(oldText.length).top <
    view.scrollDOM.clientHeight;
  const isFollowingEnd =
    isEndVisible && oldText !== '' && text.startsWith(oldText);
  view.dispatch({
    changes: diffTexts(oldText, text),
    annotations: Transaction.remote.of(true),
    // Removing the history extension and adding it again is how CodeMirror clears it.
    effects: historyCompartment.reconfigure([]),
    filter: false,
  });
  view.dispatch({
    effects: [
      historyCompartment.reconfigure(history()),
      ...(isFollowingEnd ? [EditorView.scrollIntoView(text.length)] : []),
    ],
  });
}

export function createUnloadedState(): EditorState {
  return EditorState.create({
    extensions: [
      EditorView.editable.of(false),
      EditorView.contentAttributes.of({ 'aria-hidden': 'true' }),
    ],
  });
}

export function createDocumentSync(
  view: EditorView,
  createExtensions: () => Extension,
  reportEdit: (edit: DocumentEdit) => void,
): DocumentSyncApi {
  /** Returns undefined unless `documentId` is the loaded document. */
  function getRevision(documentId: string): number | undefined {
    const version = view.state.field(versionField, false);
    return version?.documentId === documentId ? version.revision : undefined;
  }

  function unloadDocument(documentId: string): void {
    if (getRevision(documentId) !== undefined) {
      view.setState(createUnloadedState());
    }
  }

  return {
    loadDocument: ({ text, ...version }) => {
      const extensions = [
        versionField.init(() => version),
        historyCompartment.of(history()),
        createEditReporter(reportEdit),
        createExtensions(),
      ];
      view.setState(EditorState.create({ doc: text, extensions }));
      view.scrollDOM.scrollTop = 0;
    },
    unloadDocument,
    getNewerSnapshot: ({ documentId, revision: knownRevision }) => {
      const revision = getRevision(documentId) ?? knownRevision;
      return revision > knownRevision
        ? { documentId, revision, text: view.state.doc.toString() }
        : null;
    },
    applyEdit: ({ documentId, revision, changes }) => {
      if (getRevision(documentId) !== revision) {
        return false;
      }
      view.dispatch({
        changes,
        annotations: isolateHistory.of('full'),
        filter: false,
      });
      return true;
    },
    reloadDocument: ({ documentId, revision }, text) => {
      if (getRevision(documentId) !== revision) {
        return false;
      }
      if (text === null) {
        unloadDocument(documentId);
      } else {
        replaceText(view, text);
      }
      return true;
    },
  };
}
