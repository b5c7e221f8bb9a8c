import { discardEdits } from '../../src/document/discardEdits';
import { AUTOSAVE_DELAY_MS } from '../../src/document/autosave';
import { closeDocument, openDocument } from '../../src/document/openDocument';
import { selectUnsavedUris } from '../../src/document/selectors';
import {
  createEntry,
  deleteEntry,
  renameEntry,
} from '../../src/library/entryOperations';
import { addFolder, removeFolder } from '../../src/library/roots';
import {
  advanceTimers,
  NOTE_URI,
  openTestDocument,
  openWithFailedSave,
  relaunchStore,
} from '../../test/launchStore';
import { silenceLoggedFailures } from '../../test/silenceLoggedFailures';
import { TestDevice } from '../../test/TestDevice';

jest.useFakeTimers();

describe('after a failed save and a relaunch', () => {
  let device;
  beforeEach(async () => {
    ({ device } = await openWithFailedSave());
    device.fileSystem.faults = {};
  });

  it('lists the file as unsaved', async () => {
    const { store } = await relaunchStore(device);

    expect(selectUnsavedUris(store.getState())).toEqual([NOTE_URI]);
  });

  it('saves the recovered edits when the file is opened', async () => {
    await relaunchStore(device, NOTE_URI);

    expect(device.fileSystem.getText(NOTE_URI)).toBe('first edit');
  });

  it('deletes the record once its text is in the file', async () => {
    await relaunchStore(device, NOTE_URI);

    expect(device.listRecoveryTexts()).toEqual([]);
  });

  it.each([
    ['file', fileSystem => fileSystem.simulateExternalDelete(NOTE_URI)],
    ['root', fileSystem => fileSystem.revokedRoots.add('Notes')],
  ])(
    'restores the edits although the %s is gone',
    async (_entry, removeEntry) => {
      removeEntry(device.fileSystem);

      const { editor } = await relaunchStore(device, NOTE_URI);

      expect(editor.text).toBe('first edit');
    },
  );

  it('keeps both versions if the file changed meanwhile', async () => {
    const { fileSystem } = device;
    fileSystem.simulateExternalWrite(NOTE_URI, 'external');

    await relaunchStore(device, NOTE_URI);

    expect(
      fileSystem.listFilePaths().map(path => fileSystem.getText(path)),
    ).toEqual(['first edit', 'external']);
  });

  it('opens the text on disk once the edits are discarded', async () => {
    const { editor, runThunk } = await relaunchStore(device);

    await runThunk(discardEdits(NOTE_URI));
    await runThunk(openDocument(NOTE_URI));

    expect(editor.text).toBe('first');
  });

  it('keeps the name of a vanished file reserved for its edits', async () => {
    device.fileSystem.simulateExternalDelete(NOTE_URI);
    const { runThunk } = await relaunchStore(device);

    expect(await runThunk(createEntry('Notes', 'file', 'note'))).toBe('taken');
  });
});

it.each([
  ['after 0 bytes', bytes => bytes.slice(0, 0)],
  ['after half of the bytes', bytes => bytes.slice(0, bytes.length / 2)],
  ['before the flush', bytes => new Uint8Array(bytes.length)],
])(
  'save-interrupted: completes a write that was aborted %s',
  async (_moment, getRemainingBytes) => {
    const expectedText = '# Thesis\n\nChapter one.\nChapter two.\n';
    const { device, fileSystem, typeAndAutosave } = await openTestDocument(
      '# Thesis\n\nChapter one.\n',
    );
    fileSystem.latenciesMs.writeFile = 1000;
    await typeAndAutosave('Chapter two.\n');
    fileSystem.simulateExternalWrite(
      NOTE_URI,
      getRemainingBytes(Buffer.from(expectedText)),
    );
    fileSystem.latenciesMs = {};

    await relaunchStore(device, NOTE_URI);

    expect(fileSystem.getText(NOTE_URI)).toBe(expectedText);
  },
);

describe('file operations', () => {
  const NESTED_URI = 'Notes/Old/a.md';
  const renames = [
    ['file', NESTED_URI, 'b', 'Notes/Old/b.md'],
    ['folder', 'Notes/Old', 'New', 'Notes/New/a.md'],
  ];
  const openNestedFile = () =>
    relaunchStore(new TestDevice({ [NESTED_URI]: 'first' }), NESTED_URI);

  it.each(renames)(
    'carries a pending save along with a renamed %s',
    async (kind, uri, newName, expectedUri) => {
      const { editor, fileSystem, runThunk } = await openNestedFile();
      editor.appendText(' edit');

      await runThunk(renameEntry(uri, kind, newName));
      await advanceTimers(AUTOSAVE_DELAY_MS);

      expect(fileSystem.getText(expectedUri)).toBe('first edit');
    },
  );

  it.each(renames)(
    'carries the recovery record along with a renamed %s',
    async (kind, uri, newName, expectedUri) => {
      const { device, fileSystem, runThunk, typeAndAutosave } =
        await openNestedFile();
      fileSystem.faults.writeFile = { code: 'diskFull' };
      await typeAndAutosave(' edit');

      await runThunk(renameEntry(uri, kind, newName));
      const { store } = await relaunchStore(device);

      expect(selectUnsavedUris(store.getState())).toEqual([expectedUri]);
    },
  );

  it('deletes the record with its file', async () => {
    const { device, runThunk } = await openWithFailedSave();

    await runThunk(
      deleteEntry({ uri: NOTE_URI, name: 'note.md', kind: 'file' }),
    );

    expect(device.listRecoveryTexts()).toEqual([]);
  });

  it('reconnects the edits when their removed root is added again', async () => {
    const { fileSystem, runThunk, store } = await openWithFailedSave();
    await runThunk(removeFolder(store.getState().library.folders[0]));
    Object.assign(fileSystem, { faults: {}, pickedRoot: 'Notes' });

    await runThunk(addFolder());
    await runThunk(openDocument(NOTE_URI));

    expect(fileSystem.getText(NOTE_URI)).toBe('first edit');
  });
});

describe('when the recovery cache fails', () => {
  silenceLoggedFailures();

  it.each([
    ['makes an atomic write', true, 'first edit'],
    ['does not risk a non-atomic write', false, 'first'],
  ])('%s', async (_behavior, isWriteAtomic, expectedText) => {
    const device = Object.assign(new TestDevice({ [NOTE_URI]: 'first' }), {
      isWriteAtomic,
    });
    device.privateFiles.isWriteFailing = true;
    const { fileSystem, typeAndAutosave } = await relaunchStore(
      device,
      NOTE_URI,
    );

    await typeAndAutosave(' edit');

    expect(fileSystem.getText(NOTE_URI)).toBe(expectedText);
  });

  it('keeps the edits of a closed file in memory', async () => {
    const { device, editor, runThunk, typeAndAutosave } =
      await openWithFailedSave();
    device.privateFiles.isWriteFailing = true;
    await typeAndAutosave(' more');

    await runThunk(closeDocument());
    await runThunk(openDocument(NOTE_URI));

    expect(editor.text).toBe('first edit more');
  });

  it('does not open a file over edits that it cannot read', async () => {
    const { device } = await openWithFailedSave();
    device.privateFiles.isReadFailing = true;

    const { store } = await relaunchStore(device, NOTE_URI);

    expect(store.getState().document.loadError).toEqual({
      code: 'recoveryUnreadable',
    });
  });
});
