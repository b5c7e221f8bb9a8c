import { AUTOSAVE_DELAY_MS } from '../../src/document/autosave';
import {
  advanceTimers,
  NOTE_URI,
  openTestDocument,
  setAppState,
} from '../../test/launchStore';

jest.useFakeTimers();

it('reloads a clean buffer', async () => {
  const { editor, fileSystem } = await openTestDocument('first');
  fileSystem.simulateExternalWrite(NOTE_URI, 'external');

  await setAppState('active');

  expect(editor.text).toBe('external');
});

it('adopts the line endings of the reloaded file', async () => {
  const { fileSystem, typeAndAutosave } = await openTestDocument('a\n');
  fileSystem.simulateExternalWrite(NOTE_URI, 'a\r\n');

  await setAppState('active');
  await typeAndAutosave('b\n');

  expect(fileSystem.getText(NOTE_URI)).toBe('a\r\nb\r\n');
});

it('keeps both versions when the user types during the read', async () => {
  const { editor, fileSystem } = await openTestDocument('first');
  fileSystem.simulateExternalWrite(NOTE_URI, 'external');
  fileSystem.latenciesMs.readFile = 100;
  await setAppState('active');

  editor.appendText(' local');
  await advanceTimers(2 * AUTOSAVE_DELAY_MS);

  expect(
    fileSystem.listFilePaths().map(path => fileSystem.getText(path)),
  ).toEqual(['first local', 'external']);
});

it('keeps the text on screen when the root is unreachable', async () => {
  const { editor, fileSystem } = await openTestDocument('first');
  fileSystem.revokedRoots.add('Notes');

  await setAppState('active');

  expect(editor.text).toBe('first');
});

it('reports a file that has vanished', async () => {
  const { fileSystem, store } = await openTestDocument('first');
  fileSystem.simulateExternalDelete(NOTE_URI);

  await setAppState('active');

  expect(store.getState().document.loadError).toEqual({ code: 'notFound' });
});

it('reloads although the system killed the editor page in the background', async () => {
  const { crashEditor, editor, fileSystem } = await openTestDocument('first');
  fileSystem.simulateExternalWrite(NOTE_URI, 'external');
  editor.app.receiveMessage = jest.fn();
  await setAppState('active');

  crashEditor();
  await advanceTimers();

  expect(editor.text).toBe('external');
});
