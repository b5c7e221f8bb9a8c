import { AUTOSAVE_DELAY_MS } from '../../src/document/autosave';
import { closeDocument } from '../../src/document/openDocument';
import { selectSaveState } from '../../src/document/selectors';
import { selectTreeRows } from '../../src/library/selectors';
import {
  advanceTimers,
  NOTE_URI,
  openTestDocument,
} from '../../test/launchStore';

const COPY_URI = 'Notes/note (conflict 2027-01-09 0941).md';

jest.useFakeTimers();
beforeEach(() => jest.setSystemTime(new Date(2027, 0, 9, 9, 41)));

async function openChangedDocument(otherFiles?) {
  const app = await openTestDocument('first', otherFiles);
  app.fileSystem.simulateExternalWrite(NOTE_URI, 'external');
  return app;
}

describe('after a conflict', () => {
  let app;
  beforeEach(async () => {
    app = await openChangedDocument();
    await app.typeAndAutosave(' local');
  });

  it('keeps the external text in the original file', () => {
    expect(app.fileSystem.getText(NOTE_URI)).toBe('external');
  });

  it('has the edits in a dated copy', () => {
    expect(app.fileSystem.getText(COPY_URI)).toBe('first local');
  });

  it('shows the external text in the editor', () => {
    expect(app.editor.text).toBe('external');
  });

  it('is in the conflict state', () => {
    expect(selectSaveState(app.store.getState())).toBe('conflict');
  });

  it('lists the copy in the tree', () => {
    expect(selectTreeRows(app.store.getState()).map(row => row.key)).toContain(
      COPY_URI,
    );
  });

  it('has no recovery record left', () => {
    expect(app.device.listRecoveryTexts()).toEqual([]);
  });

  it('saves further edits to the original', async () => {
    await app.typeAndAutosave(' again');

    expect(app.fileSystem.getText(NOTE_URI)).toBe('external again');
  });
});

it('numbers the copy while its name is taken in any letter case', async () => {
  const { fileSystem, typeAndAutosave } = await openChangedDocument({
    [COPY_URI]: '',
    'Notes/NOTE (conflict 2027-01-09 0941) 2.md': '',
  });

  await typeAndAutosave(' local');

  expect(fileSystem.getText('Notes/note (conflict 2027-01-09 0941) 3.md')).toBe(
    'first local',
  );
});

it('adds keystrokes typed while the copy is being written to the same copy', async () => {
  const { editor, fileSystem, typeAndAutosave } = await openChangedDocument();
  fileSystem.latenciesMs.writeFile = 500;
  await typeAndAutosave(' local');

  editor.appendText(' late');
  await advanceTimers(3 * AUTOSAVE_DELAY_MS);

  expect(fileSystem.getText(COPY_URI)).toBe('first local late');
});

it('sees no conflict in a changed modification time with equal content', async () => {
  const { fileSystem, typeAndAutosave } = await openTestDocument('first');
  fileSystem.simulateExternalWrite(NOTE_URI, 'first', 1);

  await typeAndAutosave(' local');

  expect(fileSystem.listFilePaths()).toEqual([NOTE_URI]);
});

it('sees a conflict in changed content with an equal size and modification time', async () => {
  const { fileSystem, typeAndAutosave } = await openTestDocument('first');
  fileSystem.simulateExternalWrite(
    NOTE_URI,
    'FIRST',
    fileSystem.getModifiedAt(NOTE_URI),
  );

  await typeAndAutosave(' local');

  expect(fileSystem.getText(NOTE_URI)).toBe('FIRST');
});

it('keeps the edits when the external version is not UTF-8', async () => {
  const { fileSystem, typeAndAutosave } = await openTestDocument('first');
  fileSystem.simulateExternalWrite(NOTE_URI, Uint8Array.of(0xe8));

  await typeAndAutosave(' local');

  expect(fileSystem.getText(COPY_URI)).toBe('first local');
});

it('tells the user about a conflict in a file that was just closed', async () => {
  const { editor, runThunk, store } = await openChangedDocument();
  editor.appendText(' local');

  await runThunk(closeDocument());

  expect(store.getState().snackbar.fileAction).toEqual({
    label: 'Open my copy',
    uri: COPY_URI,
  });
});

describe.each([
  ['created', { createFile: { code: 'diskFull' } }],
  [
    'written',
    {
      writeFile: {
        code: 'diskFull',
        getPartialBytes: bytes => bytes.slice(0, 3),
      },
    },
  ],
  ['verified', { readFile: { code: 'unknown', pathPattern: /conflict/ } }],
])('when the copy cannot be %s', (_step, faults) => {
  let app;
  beforeEach(async () => {
    app = await openChangedDocument();
    app.fileSystem.faults = faults;
    await app.typeAndAutosave(' local');
  });

  it('keeps the buffer', () => {
    expect(app.editor.text).toBe('first local');
  });

  it('reports a save error', () => {
    expect(selectSaveState(app.store.getState())).toBe('error');
  });

  it('leaves no incomplete copy', () => {
    expect(app.fileSystem.listFilePaths()).toEqual([NOTE_URI]);
  });
});
