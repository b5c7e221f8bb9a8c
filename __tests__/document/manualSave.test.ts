import { closeDocument, openDocument } from '../../src/document/openDocument';
import { prepareToQuit } from '../../src/document/prepareToQuit';
import { unsavedChangesAnswered } from '../../src/document/unsavedChanges';
import { settingsChanged } from '../../src/settings/settingsSlice';
import { modalClosed } from '../../src/store/modalSlice';
import {
  advanceTimers,
  NOTE_URI,
  openTestDocument,
  openWithFailedSave,
  setAppState,
} from '../../test/launchStore';
import { silenceLoggedFailures } from '../../test/silenceLoggedFailures';

const OTHER_URI = 'Notes/other.md';

jest.useFakeTimers();

describe('with autosave off', () => {
  let app;
  beforeEach(async () => {
    app = await openTestDocument('first', { [OTHER_URI]: 'other' });
    app.store.dispatch(settingsChanged({ autosave: false }));
    await app.typeAndAutosave(' edit');
  });

  async function closeAndAnswer(answerAction) {
    const isClosed = app.store.dispatch(closeDocument());
    await advanceTimers();
    await app.runThunk(answerAction);
    return isClosed;
  }

  it('does not write on schedule or in the background', async () => {
    await setAppState('background');

    expect(app.fileSystem.countCalls('writeFile')).toBe(0);
  });

  it('still keeps a recovery record', () => {
    expect(app.device.listRecoveryTexts()).toEqual(['first edit']);
  });

  it('still makes a conflict copy', async () => {
    app.fileSystem.simulateExternalWrite(NOTE_URI, 'external');

    await setAppState('active');

    expect(app.fileSystem.getText(app.fileSystem.listFilePaths()[0])).toBe(
      'first edit',
    );
  });

  it('saves when autosave is turned on again', async () => {
    await app.runThunk(settingsChanged({ autosave: true }));

    expect(app.fileSystem.getText(NOTE_URI)).toBe('first edit');
  });

  it('keeps the file open when the prompt is cancelled', async () => {
    expect(await closeAndAnswer(modalClosed())).toBe(false);
  });

  it('keeps the file open when the requested save fails', async () => {
    app.fileSystem.faults.writeFile = { code: 'diskFull' };

    expect(await closeAndAnswer(unsavedChangesAnswered('save'))).toBe(false);
  });

  it('asks about a file that was opened and edited during a slow save', async () => {
    const { editor, fileSystem, runThunk, store } = app;
    fileSystem.latenciesMs.writeFile = 500;
    store.dispatch(openDocument(OTHER_URI));
    await advanceTimers();
    await runThunk(unsavedChangesAnswered('save'));
    store.dispatch(closeDocument());
    await advanceTimers(500);
    editor.appendText(' edit');

    await runThunk(unsavedChangesAnswered('save'));

    expect(store.getState().modal.uri).toBe(OTHER_URI);
  });

  it('deletes the recovery record when the edits are discarded', async () => {
    await closeAndAnswer(unsavedChangesAnswered('discard'));

    expect(app.device.listRecoveryTexts()).toEqual([]);
  });
});

describe('quitting after a failed save', () => {
  silenceLoggedFailures();

  it('proceeds when the recovery cache has the edits', async () => {
    const { runThunk } = await openWithFailedSave();

    expect(await runThunk(prepareToQuit())).toBe(true);
  });

  it('asks first when the edits are in memory only', async () => {
    const { device, store, typeAndAutosave } = await openWithFailedSave();
    device.privateFiles.isWriteFailing = true;
    await typeAndAutosave(' more');

    store.dispatch(prepareToQuit());
    await advanceTimers();

    expect(store.getState().modal).toEqual({
      type: 'unsavedChanges',
      uri: NOTE_URI,
    });
  });
});
