import { discardEdits } from '../src/document/discardEdits';
import { loadActiveDocument } from '../src/document/loadDocument';
import { saveAsCopy } from '../src/document/saveAsCopy';
import {
  selectDocumentByUri,
  selectUnsavedUris,
} from '../src/document/selectors';
import { unsavedChangesAnswered } from '../src/document/unsavedChanges';
import { deleteEntry, renameEntry } from '../src/library/entryOperations';
import { addFolder, removeFolder } from '../src/library/roots';
import { settingsChanged } from '../src/settings/settingsSlice';
import { modalClosed } from '../src/store/modalSlice';
import { getEntryName } from '../src/utils/uri';
import { SaveSimulation } from './SaveSimulation';

/** Adds the commands that move or deliberately drop text while saves are in flight. */
export class LibrarySimulation extends SaveSimulation {
  /** Tells the user's deletions from the app's removal of an incomplete copy. */
  private readonly deletedUris = new Set<string>();

  renameFile(fileIndex: number) {
    const uri = this.getFileUri(fileIndex);
    const newName = getEntryName(uri).replace('.md', '+');
    // The Rename dialog shows a rejection, such as for a removed root.
    Promise.allSettled([
      this.app.store.dispatch(renameEntry(uri, 'file', newName)),
    ]);
  }

  deleteFile(fileIndex: number) {
    const uri = this.getFileUri(fileIndex);
    this.deletedUris.add(uri);
    this.app.store.dispatch(
      deleteEntry({ uri, name: getEntryName(uri), kind: 'file' }),
    );
  }

  saveAsCopy() {
    this.app.store.dispatch(saveAsCopy('Notes'));
  }

  discardUnsavedFile() {
    const { dispatch, getState } = this.app.store;
    const [uri] = selectUnsavedUris(getState());
    if (uri) {
      this.releaseFileTokens(uri);
      dispatch(discardEdits(uri)).then(() => dispatch(loadActiveDocument()));
    }
  }

  removeRoot() {
    const { dispatch, getState } = this.app.store;
    getState().library.folders.forEach(root => dispatch(removeFolder(root)));
  }

  selectRoot() {
    this.fileSystem.pickedRoot = 'Notes';
    this.app.store.dispatch(addFolder());
  }

  setAutosave(autosave: boolean) {
    this.app.store.dispatch(settingsChanged({ autosave }));
  }

  answerPrompt(choice: 'save' | 'discard' | 'cancel') {
    const { dispatch, getState } = this.app.store;
    const { modal } = getState();
    if (modal?.type === 'unsavedChanges' && choice === 'discard') {
      this.dropDocument(modal.uri);
    }
    dispatch(unsavedChangesAnswered(choice));
    dispatch(modalClosed());
  }

  protected createFolderStore() {
    const folderStore = super.createFolderStore();
    return {
      ...folderStore,
      deleteEntry: location => {
        const uri = `Notes/${location.path}`;
        if (this.deletedUris.has(uri)) {
          this.dropDocument(uri);
        }
        return folderStore.deleteEntry(location);
      },
    };
  }

  private dropDocument(uri: string) {
    this.releaseFileTokens(uri);
    this.droppedDocumentIds.add(
      selectDocumentByUri(this.app.store.getState(), uri)?.documentId,
    );
  }

  /** Releases the tokens in the file, its buffer, its editor and its recovery record. */
  private releaseFileTokens(uri: string) {
    const { editor, store } = this.app;
    const document = selectDocumentByUri(store.getState(), uri);
    const text = [
      this.getFileText(uri),
      document?.text,
      document?.documentId === editor.snapshot?.documentId ? editor.text : '',
      this.getRecoveryFileText(uri),
    ].join();
    this.ledger.releaseTokens(token => text.includes(token));
  }

  private getRecoveryFileText(uri: string) {
    const record = this.device.keyValueStore.values.get(`recovery:${uri}`);
    return (
      record && this.device.privateFiles.values.get(JSON.parse(record).fileName)
    );
  }
}
