import { closeDocument, openDocument } from '../../src/document/openDocument';
import { prepareToQuit } from '../../src/document/prepareToQuit';
import { selectUnsavedUris } from '../../src/document/selectors';
import { settingsChanged } from '../../src/settings/settingsSlice';
import { resetAfterCrash } from '../../src/store/appLifecycle';
import {
  advanceTimers,
  NOTE_URI,
  openTestDocument,
  openWithFailedSave,
  setAppState,
} from '../../test/launchStore';
import { silenceLoggedFailures } from '../../test/silenceLoggedFailures';

jest.useFakeTimers();

it('reads a file again after its failed save has succeeded in the background', async () => {
  const { editor, fileSystem, runThunk } = await openWithFailedSave();
  await runThunk(closeDocument());
  fileSystem.faults = {};
  await setAppState('background');
  fileSystem.simulateExternalWrite(NOTE_URI, 'external');

  await runThunk(openDocument(NOTE_URI));

  expect(editor.text).toBe('external');
});

describe('after the crash screen', () => {
  it('reads the file that was open again', async () => {
    const { editor, fileSystem, runThunk } = await openTestDocument('first');
    await runThunk(resetAfterCrash());
    fileSystem.simulateExternalWrite(NOTE_URI, 'external');

    await runThunk(openDocument(NOTE_URI));

    expect(editor.text).toBe('external');
  });

  it('lists the edits as unsaved while autosave is off', async () => {
    const { editor, runThunk, store } = await openTestDocument('first');
    store.dispatch(settingsChanged({ autosave: false }));
    editor.appendText(' edit');
    await advanceTimers();

    await runThunk(resetAfterCrash());

    expect(selectUnsavedUris(store.getState())).toEqual([NOTE_URI]);
  });
});

describe('when the editor page has stopped answering', () => {
  silenceLoggedFailures();

  it('does not keep the app from quitting', async () => {
    const { editor, store } = await openWithFailedSave();
    editor.app.receiveMessage = jest.fn();
    const onAnswer = jest.fn();

    store.dispatch(prepareToQuit()).then(onAnswer);
    await advanceTimers(10_000);

    expect(onAnswer).toHaveBeenCalledWith(true);
  });
});
