import { openDocument } from '../../src/document/openDocument';
import { saveAsCopy } from '../../src/document/saveAsCopy';
import { saveActiveDocument } from '../../src/document/saveDocument';
import {
  selectActiveDocument,
  selectSaveState,
} from '../../src/document/selectors';
import { FILE_TIMEOUT_MS } from '../../src/library/fileAccess';
import {
  advanceTimers,
  NOTE_URI,
  openTestDocument,
  openWithFailedSave,
} from '../../test/launchStore';

jest.useFakeTimers();

describe('a failed write', () => {
  it.each(['permissionDenied', 'readOnly', 'diskFull'])(
    'is reported with the code %s',
    async code => {
      const { fileSystem, store, typeAndAutosave } =
        await openTestDocument('first');
      fileSystem.faults.writeFile = { code };

      await typeAndAutosave(' edit');

      expect(selectActiveDocument(store.getState()).lastError).toBe(code);
    },
  );

  it('is resolved by undoing the edit', async () => {
    const { editor, store, typeAndAutosave } = await openWithFailedSave();

    editor.replaceText('');
    await typeAndAutosave('first');

    expect(selectSaveState(store.getState())).toBe('saved');
  });

  it('does not hide a later external truncation', async () => {
    const { fileSystem, runThunk } = await openWithFailedSave();
    fileSystem.faults = {};
    fileSystem.simulateExternalWrite(NOTE_URI, 'fir');

    await runThunk(saveActiveDocument());

    expect(fileSystem.getText(NOTE_URI)).toBe('fir');
  });

  it('is retried over its own partial bytes, even when they end inside a character', async () => {
    const { fileSystem, runThunk, typeAndAutosave } =
      await openTestDocument('é');
    fileSystem.faults.writeFile = {
      code: 'diskFull',
      getPartialBytes: bytes => bytes.slice(0, 1),
    };
    await typeAndAutosave('tude');
    fileSystem.faults = {};

    await runThunk(saveActiveDocument());

    expect(fileSystem.getText(NOTE_URI)).toBe('étude');
  });
});

describe('a deleted file', () => {
  const NESTED_URI = 'Notes/Travel/trip.md';

  async function editDeletedFile() {
    const app = await openTestDocument('', { [NESTED_URI]: 'first' });
    await app.runThunk(openDocument(NESTED_URI));
    app.fileSystem.simulateExternalDelete('Notes/Travel');
    await app.typeAndAutosave(' edit');
    return app;
  }

  it('is not recreated by autosave', async () => {
    const { fileSystem } = await editDeletedFile();

    expect(fileSystem.listFilePaths()).not.toContain(NESTED_URI);
  });

  it('is recreated by Retry, with its directory', async () => {
    const { fileSystem, runThunk } = await editDeletedFile();

    await runThunk(saveActiveDocument());

    expect(fileSystem.getText(NESTED_URI)).toBe('first edit');
  });
});

describe('a stalled write', () => {
  let app;
  beforeEach(async () => {
    app = await openTestDocument('first', { 'Notes/other.md': 'other' });
    app.fileSystem.latenciesMs.writeFile = 2 * FILE_TIMEOUT_MS;
    await app.typeAndAutosave(' edit');
    await advanceTimers(FILE_TIMEOUT_MS);
  });

  it('is reported as a timeout', () => {
    expect(selectActiveDocument(app.store.getState()).lastError).toBe(
      'timeout',
    );
  });

  it('holds back the next write', async () => {
    await app.typeAndAutosave(' more');

    expect(app.fileSystem.countCalls('writeFile')).toBe(1);
  });

  it('does not keep later edits from the recovery cache', async () => {
    await app.typeAndAutosave(' more');

    expect(app.device.listRecoveryTexts()).toEqual(['first edit more']);
  });

  it('does not delay opening another file', async () => {
    await app.runThunk(openDocument('Notes/other.md'));

    expect(app.editor.text).toBe('other');
  });

  it('does not delay returning to the unsaved text', async () => {
    await app.runThunk(openDocument('Notes/other.md'));

    app.store.dispatch(openDocument(NOTE_URI));
    await advanceTimers();

    expect(app.editor.text).toBe('first edit');
  });

  it('does not delay opening a copy of the text', async () => {
    app.fileSystem.latenciesMs = {};
    app.store.dispatch(saveAsCopy('Notes'));
    await advanceTimers();

    app.store.dispatch(openDocument('Notes/note (copy).md'));
    await advanceTimers();

    expect(app.editor.text).toBe('first edit');
  });
});

describe('Save as copy', () => {
  it('saves the buffer and later edits to the copy', async () => {
    const { fileSystem, runThunk, typeAndAutosave } =
      await openWithFailedSave();

    await runThunk(saveAsCopy('Notes'));
    await typeAndAutosave(' more');

    expect(fileSystem.getText('Notes/note (copy).md')).toBe('first edit more');
  });

  it('does not open the copy before its slow write has finished', async () => {
    const { editor, fileSystem, store } = await openWithFailedSave();
    fileSystem.latenciesMs.writeFile = 5000;
    store.dispatch(saveAsCopy('Notes'));
    await advanceTimers();

    store.dispatch(openDocument('Notes/note (copy).md'));
    await advanceTimers(5000);

    expect(editor.text).toBe('first edit');
  });

  it("deletes the original's recovery record", async () => {
    const { device, runThunk } = await openWithFailedSave();

    await runThunk(saveAsCopy('Notes'));

    expect(device.listRecoveryTexts()).toEqual([]);
  });
});
