import { discardEdits } from '../../src/document/discardEdits';
import { closeDocument, openDocument } from '../../src/document/openDocument';
import { saveAsCopy } from '../../src/document/saveAsCopy';
import { selectUnsavedUris } from '../../src/document/selectors';
import {
  advanceTimers,
  NOTE_URI,
  openTestDocument,
  openWithFailedSave,
  relaunchStore,
} from '../../test/launchStore';

jest.useFakeTimers();

describe('after a write that truncated the file', () => {
  const partialWrite = {
    code: 'diskFull',
    getPartialBytes: bytes => bytes.slice(0, 2),
  };
  let app;
  beforeEach(async () => {
    app = await openTestDocument('first');
    app.fileSystem.faults.writeFile = partialWrite;
    app.editor.replaceText('second');
    await app.typeAndAutosave(' edit');
    app.fileSystem.faults = {};
  });

  it('restores the saved text when the edits are discarded', async () => {
    const { fileSystem, runThunk } = await relaunchStore(app.device);

    await runThunk(discardEdits(NOTE_URI));

    expect(fileSystem.getText(NOTE_URI)).toBe('first');
  });

  it('restores the saved text when the edits move to a copy', async () => {
    await app.runThunk(saveAsCopy('Notes'));

    expect(app.fileSystem.getText(NOTE_URI)).toBe('first');
  });

  it('keeps the edits while the saved text cannot be restored', async () => {
    const { fileSystem, runThunk, store } = await relaunchStore(app.device);
    fileSystem.faults.writeFile = partialWrite;

    await runThunk(discardEdits(NOTE_URI));

    expect(selectUnsavedUris(store.getState())).toEqual([NOTE_URI]);
  });

  it('restores the saved text over a restoration that was interrupted', async () => {
    app.fileSystem.faults.writeFile = partialWrite;
    await app.runThunk(discardEdits(NOTE_URI));
    app.fileSystem.faults = {};
    const { fileSystem, runThunk } = await relaunchStore(app.device);

    await runThunk(discardEdits(NOTE_URI));

    expect(fileSystem.getText(NOTE_URI)).toBe('first');
  });

  it('leaves a later external version as it is', async () => {
    app.fileSystem.simulateExternalWrite(NOTE_URI, 'external');

    await app.runThunk(discardEdits(NOTE_URI));

    expect(app.fileSystem.getText(NOTE_URI)).toBe('external');
  });
});

it('reopens the text on disk when the edits of the open file are discarded', async () => {
  const { editor, runThunk } = await openWithFailedSave();

  await runThunk(discardEdits(NOTE_URI));
  await runThunk(openDocument(NOTE_URI));

  expect(editor.text).toBe('first');
});

it('keeps text that is typed while the discard waits for a slow write', async () => {
  const { device, editor, fileSystem, runThunk, store } =
    await openWithFailedSave();
  fileSystem.latenciesMs.writeFile = 5000;
  await runThunk(closeDocument());
  store.dispatch(discardEdits(NOTE_URI));

  store.dispatch(openDocument(NOTE_URI));
  await advanceTimers();
  editor.appendText(' more');
  await advanceTimers(20_000);

  expect(device.listRecoveryTexts()).toEqual(['first edit more']);
});
