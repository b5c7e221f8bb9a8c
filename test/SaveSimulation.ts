import { MAX_AUTOSAVE_DELAY_MS } from '../src/document/autosave';
import { isDirty } from '../src/document/model';
import { closeDocument, openDocument } from '../src/document/openDocument';
import { saveActiveDocument } from '../src/document/saveDocument';
import { selectActiveDocument } from '../src/document/selectors';
import {
  advanceTimers,
  killApp,
  launchStore,
  setAppState,
} from './launchStore';
import { TestDevice } from './TestDevice';
import { TokenLedger } from './TokenLedger';

const BRIDGE_LATENCY_MS = 10;

const getHalf = bytes => bytes.slice(0, bytes.length / 2);

/** Drives the real store through typing, external writes, failures and restarts. */
export class SaveSimulation {
  protected readonly device = new TestDevice({
    'Notes/a.md': 'a\r\n',
    'Notes/b.md': 'b\n',
  });
  protected readonly fileSystem = this.device.fileSystem;
  protected readonly ledger = new TokenLedger();
  /** Documents that the user deleted or discarded, which the screen no longer lets them type in. */
  protected readonly droppedDocumentIds = new Set<string>();
  protected app;
  private readonly writesInFlight = new Map<string, Uint8Array>();

  typeToken(isAtStart: boolean) {
    const { editor, store } = this.app;
    if (
      editor.snapshot &&
      !this.droppedDocumentIds.has(editor.snapshot.documentId) &&
      store.getState().modal?.type !== 'unsavedChanges'
    ) {
      const insert = this.ledger.createTypedToken(
        Date.now() + BRIDGE_LATENCY_MS + MAX_AUTOSAVE_DELAY_MS,
      );
      const offset = isAtStart ? 0 : editor.text.length;
      editor.editText([{ from: offset, to: offset, insert }]);
    }
  }

  writeExternally(fileIndex: number) {
    const uri = this.getFileUri(fileIndex);
    const replacedText = this.getFileText(uri);
    this.ledger.releaseTokens(token => replacedText.includes(token));
    const text = `${this.ledger.createExternalToken()}\n`;
    this.fileSystem.simulateExternalWrite(uri, text, null);
  }

  setWriteBehavior(
    behavior: 'normal' | 'failing' | 'partial',
    latencyMs: number,
  ) {
    const faults = {
      failing: { code: 'readOnly' },
      partial: { code: 'diskFull', getPartialBytes: getHalf },
    };
    this.fileSystem.faults.writeFile = faults[behavior];
    this.fileSystem.latenciesMs = {
      writeFile: latencyMs,
      readFile: latencyMs / 20,
      renameEntry: latencyMs / 20,
    };
  }

  async moveToBackground() {
    await setAppState('background');
    await advanceTimers(BRIDGE_LATENCY_MS);
    this.ledger.expireDeadlines();
  }

  moveToForeground() {
    return setAppState('active');
  }

  openFile(fileIndex: number) {
    this.app.store.dispatch(openDocument(this.getFileUri(fileIndex)));
  }

  closeFile() {
    this.app.store.dispatch(closeDocument());
  }

  retrySave() {
    this.app.store.dispatch(saveActiveDocument());
  }

  advanceTime(durationMs: number) {
    return advanceTimers(durationMs);
  }

  /** Loses the keystrokes that have not crossed the bridge. */
  crashEditor() {
    const { crashEditor, editor, store } = this.app;
    const document = store
      .getState()
      .document.documents.find(
        ({ documentId }) => documentId === editor.snapshot?.documentId,
      );
    this.ledger.releaseTokens(
      token =>
        document &&
        editor.text.includes(token) &&
        !document.text.includes(token),
    );
    crashEditor();
  }

  /** Kills the app, which cuts each write in flight in half. */
  async restartApp() {
    killApp();
    this.writesInFlight.forEach((bytes, uri) =>
      this.fileSystem.simulateExternalWrite(uri, getHalf(bytes)),
    );
    this.writesInFlight.clear();
    this.ledger.releaseTokens((_token, deadline) => deadline > Date.now());
    await this.launchApp();
  }

  /** Returns the typed tokens that are in no file and no recovery record, and the overwritten external ones. */
  findLostTokens() {
    const durableTexts = [
      ...this.fileSystem.listFilePaths().map(uri => this.getFileText(uri)),
      ...this.device.listRecoveryTexts(),
    ];
    return [
      ...this.ledger.findLostTokens(durableTexts.join()),
      ...this.ledger.overwrittenTokens,
    ];
  }

  /** Returns the states that must not remain once every operation has finished. */
  findUnsettledStates() {
    const state = this.app.store.getState();
    const { activeUri, documents, loadError } = state.document;
    const activeDocument = selectActiveDocument(state);
    return Object.entries({
      loading: activeUri && !activeDocument && !loadError,
      saving: documents.some(({ isSaving }) => isSaving),
      editorOutOfSync:
        activeDocument && activeDocument.text !== this.app.editor.text,
      closedBufferRetained: documents.some(
        document => document !== activeDocument && !isDirty(document),
      ),
    }).flatMap(([name, isPresent]) => (isPresent ? [name] : []));
  }

  /** `fileIndex` wraps around the files that exist, copies included. */
  protected getFileUri(fileIndex: number) {
    const uris = this.fileSystem.listFilePaths();
    return uris[fileIndex % uris.length] ?? 'Notes/a.md';
  }

  protected getFileText(uri: string) {
    return this.fileSystem.listFilePaths().includes(uri)
      ? this.fileSystem.getText(uri)
      : '';
  }

  protected createFolderStore() {
    const folderStore = this.fileSystem.createFolderStore({
      isWriteAtomic: false,
    });
    const writeFile = async (location, bytes) => {
      const uri = `Notes/${location.path}`;
      this.ledger.checkWrite(uri, bytes);
      this.writesInFlight.set(uri, bytes);
      await folderStore
        .writeFile(location, bytes)
        .finally(() => this.writesInFlight.delete(uri));
    };
    return { ...folderStore, writeFile };
  }

  private async launchApp() {
    this.app = await launchStore(this.device, {
      serviceOverrides: { folderStore: this.createFolderStore() },
      bridgeLatencyMs: BRIDGE_LATENCY_MS,
    });
    const { store } = this.app;
    store.subscribe(() => {
      const savingUris = store
        .getState()
        .document.documents.filter(({ isSaving }) => isSaving)
        .map(({ uri }) => uri);
      this.ledger.trackRunningSaves(savingUris, uri => this.getFileText(uri));
    });
    this.openFile(0);
    await advanceTimers(BRIDGE_LATENCY_MS);
  }
}
