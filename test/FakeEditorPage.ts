import type { DocumentSyncApi } from '../src/bridge/editorApi';
import type { DocumentSnapshot } from '../src/bridge/pageApi';
import { applyTextChanges, type TextChange } from '../src/text/textChange';
import { FakePage } from './FakePage';

/** Follows the editor page's revision protocol, without CodeMirror or a DOM. */
export class FakeEditorPage extends FakePage {
  snapshot: DocumentSnapshot | null = null;

  methods: DocumentSyncApi = {
    loadDocument: snapshot => {
      this.snapshot = snapshot;
    },
    unloadDocument: documentId => {
      if (this.snapshot?.documentId === documentId) {
        this.snapshot = null;
      }
    },
    getNewerSnapshot: ({ documentId, revision }) =>
      this.snapshot?.documentId === documentId &&
      this.snapshot.revision > revision
        ? this.snapshot
        : null,
    applyEdit: edit => {
      const isAccepted = this.isCurrentVersion(edit);
      if (isAccepted) {
        this.editText(edit.changes);
      }
      return isAccepted;
    },
    reloadDocument: (version, text) => {
      const isAccepted = this.isCurrentVersion(version);
      if (isAccepted) {
        this.snapshot =
          text === null
            ? null
            : { ...version, revision: version.revision + 1, text };
      }
      return isAccepted;
    },
  };

  get text() {
    return this.snapshot?.text;
  }

  /** `isReported: false` simulates a lost message. */
  editText(changes: TextChange[], { isReported = true } = {}) {
    const { documentId, revision, text } = this.snapshot;
    this.snapshot = {
      documentId,
      revision: revision + 1,
      text: applyTextChanges(text, changes),
    };
    if (isReported) {
      this.app.notify('reportEdit', { documentId, revision, changes });
    }
  }

  appendText(insert: string, options?) {
    this.editText(
      [{ from: this.text.length, to: this.text.length, insert }],
      options,
    );
  }

  replaceText(insert: string) {
    this.editText([{ from: 0, to: this.text.length, insert }]);
  }

  private isCurrentVersion({ documentId, revision }) {
    return (
      this.snapshot?.documentId === documentId &&
      this.snapshot.revision === revision
    );
  }
}
