import {
  AUTOSAVE_DELAY_MS,
  MAX_AUTOSAVE_DELAY_MS,
} from '../../src/document/autosave';
import { closeDocument, openDocument } from '../../src/document/openDocument';
import { selectSaveState } from '../../src/document/selectors';
import {
  advanceTimers,
  NOTE_URI,
  openTestDocument,
  setAppState,
} from '../../test/launchStore';

jest.useFakeTimers();

describe('schedule', () => {
  it('does not write before the delay has passed', async () => {
    const { editor, fileSystem } = await openTestDocument('a');

    editor.appendText('b');
    await advanceTimers(AUTOSAVE_DELAY_MS - 1);

    expect(fileSystem.getText(NOTE_URI)).toBe('a');
  });

  it('writes during continuous typing once the maximum delay has passed', async () => {
    const { editor, fileSystem } = await openTestDocument('');

    for (const digit of '0123456789') {
      editor.appendText(digit);
      await advanceTimers(MAX_AUTOSAVE_DELAY_MS / 10);
    }

    expect(fileSystem.getText(NOTE_URI)).toBe('0123456789');
  });

  it('moves from pending through saving to saved', async () => {
    const { store, typeAndAutosave } = await openTestDocument('a');
    const saveStates = new Set();
    store.subscribe(() => saveStates.add(selectSaveState(store.getState())));

    await typeAndAutosave('b');

    expect([...saveStates]).toEqual(['pending', 'saving', 'saved']);
  });

  it.each([
    ['the app goes to the background', () => setAppState('background')],
    ['the file is closed', app => app.runThunk(closeDocument())],
    [
      'another file is opened',
      app => app.runThunk(openDocument('Notes/other.md')),
    ],
  ])('writes at once when %s', async (_event, causeEvent) => {
    const app = await openTestDocument('a', { 'Notes/other.md': '' });
    app.editor.appendText('b');
    await advanceTimers();

    await causeEvent(app);

    expect(app.fileSystem.getText(NOTE_URI)).toBe('ab');
  });

  it('writes an edit that arrives in the background without a timer', async () => {
    const { editor, fileSystem } = await openTestDocument('a');
    await setAppState('background');

    editor.appendText('b');
    await advanceTimers();

    expect(fileSystem.getText(NOTE_URI)).toBe('ab');
  });
});

describe('bytes', () => {
  it('never writes a file that was only opened and closed', async () => {
    const { fileSystem, runThunk } = await openTestDocument('\uFEFFa\r\nb\n ');

    await setAppState('background');
    await setAppState('active');
    await runThunk(closeDocument());

    expect(fileSystem.countCalls('writeFile')).toBe(0);
  });

  it('does not write an edit that was undone', async () => {
    const { editor, fileSystem } = await openTestDocument('a\r\nb\n');

    editor.replaceText('');
    editor.replaceText('a\nb\n');
    await advanceTimers(AUTOSAVE_DELAY_MS);

    expect(fileSystem.countCalls('writeFile')).toBe(0);
  });

  it('keeps mixed line endings over several saves', async () => {
    const { fileSystem, typeAndAutosave } =
      await openTestDocument('a\r\nb\rc\r\nd');

    await typeAndAutosave('\n');
    await typeAndAutosave('e');

    expect(fileSystem.getText(NOTE_URI)).toBe('a\r\nb\rc\r\nd\r\ne');
  });

  it('does not take a saved lone surrogate for an external change', async () => {
    const { fileSystem, typeAndAutosave } = await openTestDocument('');

    await typeAndAutosave('\uD83D');
    await typeAndAutosave('\uDE00');

    expect(fileSystem.getText(NOTE_URI)).toBe('😀');
  });

  it('requests the whole text after a lost edit message', async () => {
    const { editor, fileSystem, typeAndAutosave } =
      await openTestDocument('a\r\n');

    editor.appendText('b', { isReported: false });
    await typeAndAutosave('c');

    expect(fileSystem.getText(NOTE_URI)).toBe('a\r\nbc');
  });
});

describe('save-spurious-reload', () => {
  const WRITE_LATENCY_MS = 3000;

  async function typeDuringSlowWrite() {
    const app = await openTestDocument('count:');
    app.fileSystem.latenciesMs.writeFile = WRITE_LATENCY_MS;
    await app.typeAndAutosave(' 1');
    app.editor.appendText(' 2');
    await advanceTimers(WRITE_LATENCY_MS);
    return app;
  }

  it('is not saved until the second write completes', async () => {
    const { store } = await typeDuringSlowWrite();

    expect(selectSaveState(store.getState())).toBe('saving');
  });

  it('ends with both edits in the file', async () => {
    const { fileSystem } = await typeDuringSlowWrite();

    await advanceTimers(WRITE_LATENCY_MS);

    expect(fileSystem.getText(NOTE_URI)).toBe('count: 1 2');
  });

  it('does not reload when only the modification time changes', async () => {
    const { editor, fileSystem } = await typeDuringSlowWrite();
    await advanceTimers(WRITE_LATENCY_MS);

    fileSystem.simulateExternalWrite(NOTE_URI, 'count: 1 2', 1);
    await setAppState('active');

    expect(editor.getLastArguments('reloadDocument')).toBeUndefined();
  });
});
