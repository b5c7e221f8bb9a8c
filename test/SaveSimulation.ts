import { MAX_AUTOSAVE_DELAY_MS } from '../src/document/autosave';
import { closeDocument, openDocument } from '../src/document/openDocument';
import { saveActiveDocument } from '../src/document/saveDocument';
import {
  advanceTimers,
  killApp,
  launchStore,
  setAppState,
} from './launchStore';
import { TestDevice } from './TestDevice';

export const SIMULATED_URIS = ['Notes/a.md', 'Notes/b.md'];
const BRIDGE_LATENCY_MS = 10;

const getHalf = bytes => bytes.slice(0, bytes.length / 2);

/**
 * Drives the real store and tracks what must survive. Each keystroke and each
 * external version is a unique token, and the simulated user never deletes one.
 */
export class SaveSimulation {
  private readonly device = new TestDevice({
    'Notes/a.md': 'a\r\n',
    'Notes/b.md': 'b\n',
  });
  private readonly fileSystem = this.device.fileSystem;
  private app;
  private tokenCount = 0;
  /** The time by which the schedule has started a save of each typed token. */
  private readonly saveDeadlines = new Map<string, number>();
  /** The external token that each file held when its latest save started. */
  private readonly protectedTokens = new Map<string, string>();
  private readonly writesInFlight = new Map<string, Uint8Array>();
  readonly overwrittenTokens: string[] = [];

  async launchApp() {
    const folderStore = this.fileSystem.createFolderStore({
      isWriteAtomic: false,
    });
    const writeFile = async (location, bytes) => {
      const uri = `Notes/${location.path}`;
      this.checkWrite(uri, bytes);
      this.writesInFlight.set(uri, bytes);
      await folderStore
        .writeFile(location, bytes)
        .finally(() => this.writesInFlight.delete(uri));
    };
    this.app = await launchStore(this.device, {
      serviceOverrides: { folderStore: { ...folderStore, writeFile } },
      bridgeLatencyMs: BRIDGE_LATENCY_MS,
    });
    this.observeSaveStarts();
    this.openFile(SIMULATED_URIS[0]);
    await advanceTimers(BRIDGE_LATENCY_MS);
  }

  typeToken(isAtStart: boolean) {
    const { editor } = this.app;
    if (editor.snapshot) {
      const token = `[é${++this.tokenCount}]`;
      const offset = isAtStart ? 0 : editor.text.length;
      editor.editText([{ from: offset, to: offset, insert: token }]);
      this.saveDeadlines.set(
        token,
        Date.now() + BRIDGE_LATENCY_MS + MAX_AUTOSAVE_DELAY_MS,
      );
    }
  }

  writeExternally(uri: string) {
    const replacedText = this.fileSystem.getText(uri);
    this.releaseTokens(token => replacedText.includes(token));
    this.fileSystem.simulateExternalWrite(
      uri,
      `<external${++this.tokenCount}>\n`,
      null,
    );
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
    };
  }

  async moveToBackground() {
    await setAppState('background');
    await advanceTimers(BRIDGE_LATENCY_MS);
    this.saveDeadlines.forEach((_deadline, token) =>
      this.saveDeadlines.set(token, Date.now()),
    );
  }

  moveToForeground() {
    return setAppState('active');
  }

  openFile(uri: string) {
    this.app.store.dispatch(openDocument(uri));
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

  /** Kills the app, which cuts each write in flight in half. */
  async restartApp() {
    killApp();
    this.writesInFlight.forEach((bytes, uri) =>
      this.fileSystem.simulateExternalWrite(uri, getHalf(bytes)),
    );
    this.writesInFlight.clear();
    this.releaseTokens(token => this.saveDeadlines.get(token) > Date.now());
    await this.launchApp();
  }

  /** Returns the tokens that reached a save attempt and are in no file and no recovery record. */
  findLostTokens() {
    const fileTexts = this.fileSystem
      .listFilePaths()
      .map(path => this.fileSystem.getText(path));
    const durableText = [
      ...fileTexts,
      ...this.device.listRecoveryTexts(),
    ].join();
    return [...this.saveDeadlines]
      .filter(
        ([token, deadline]) =>
          deadline <= Date.now() && !durableText.includes(token),
      )
      .map(([token]) => token);
  }

  private releaseTokens(isReleased: (token: string) => boolean) {
    [...this.saveDeadlines.keys()]
      .filter(isReleased)
      .forEach(token => this.saveDeadlines.delete(token));
  }

  private observeSaveStarts() {
    const { store } = this.app;
    let previousUris = [];
    store.subscribe(() => {
      const savingUris = store
        .getState()
        .document.documents.filter(({ isSaving }) => isSaving)
        .map(({ uri }) => uri);
      for (const uri of savingUris.filter(
        savingUri => !previousUris.includes(savingUri),
      )) {
        this.protectedTokens.set(
          uri,
          /<external\d+>/.exec(this.fileSystem.getText(uri))?.[0],
        );
      }
      previousUris = savingUris;
    });
  }

  private checkWrite(uri: string, bytes: Uint8Array) {
    const token = this.protectedTokens.get(uri);
    if (token && !Buffer.from(bytes).includes(token)) {
      this.overwrittenTokens.push(token);
    }
  }
}
