import { AUTOSAVE_DELAY_MS } from '../../src/document/autosave';
import { dismissOverwriteNotice } from '../../src/history/overwriteDetection';
import {
  clearHistory,
  listVersions,
  readVersionText,
  restoreVersion,
} from '../../src/history/versions';
import { renameEntry } from '../../src/library/entryOperations';
import {
  advanceTimers,
  NOTE_URI,
  openTestDocument,
  relaunchStore,
  setAppState,
} from '../../test/launchStore';

jest.useFakeTimers();

async function listVersionTexts({ runThunk }) {
  const versions = await runThunk(listVersions());
  return Promise.all(
    versions.map(version => runThunk(readVersionText(version))),
  );
}

async function openEditedDocument() {
  const app = await openTestDocument('# Trip\n');
  await app.typeAndAutosave('- passport\n');
  return app;
}

async function reloadWithContent(app, content) {
  app.fileSystem.simulateExternalWrite(NOTE_URI, content);
  await setAppState('active');
  return app;
}

it('records nothing for a file that is only viewed', async () => {
  expect(await listVersionTexts(await openTestDocument('a'))).toEqual([]);
});

it('keeps the text before the first edit and the last saved text', async () => {
  const app = await openTestDocument('a');

  await app.typeAndAutosave('b');
  await app.typeAndAutosave('c');

  expect(await listVersionTexts(app)).toEqual(['abc', 'a']);
});

it('keeps the last save of the previous launch when the text is replaced right away', async () => {
  const app = await relaunchStore(
    (await openEditedDocument()).device,
    NOTE_URI,
  );

  app.editor.replaceText('');
  await advanceTimers(AUTOSAVE_DELAY_MS);

  expect(await listVersionTexts(app)).toContain('# Trip\n- passport\n');
});

it('keeps the text that a restore replaces', async () => {
  const app = await openEditedDocument();

  await app.runThunk(restoreVersion('# Trip\n'));
  await advanceTimers(AUTOSAVE_DELAY_MS);

  expect(await listVersionTexts(app)).toContain('# Trip\n- passport\n');
});

it('keeps the text that a reload replaces', async () => {
  const app = await reloadWithContent(
    await openTestDocument('first'),
    'second',
  );

  expect(await listVersionTexts(app)).toEqual(['first']);
});

it('keeps a typed version through many rewrites', async () => {
  const app = await openEditedDocument();

  for (let index = 0; index < 80; index += 1) {
    await reloadWithContent(app, `output ${index}`);
    await advanceTimers(3000);
  }

  expect(await listVersionTexts(app)).toContain('# Trip\n- passport\n');
});

it('moves the versions with a renamed file', async () => {
  const app = await openEditedDocument();

  await app.runThunk(renameEntry(NOTE_URI, 'file', 'trip'));

  expect(await listVersionTexts(app)).toContain('# Trip\n');
});

it('leaves no private file after the history is cleared', async () => {
  const { device, runThunk } = await openEditedDocument();

  await runThunk(clearHistory());

  expect(device.privateFiles.values.size).toBe(0);
});

describe.each([
  ['open', app => reloadWithContent(app, '# Trip\n- charger\n')],
  [
    'closed',
    ({ device }) => {
      device.fileSystem.simulateExternalWrite(NOTE_URI, '# Trip\n- charger\n');
      return relaunchStore(device, NOTE_URI);
    },
  ],
])(
  'sync-overwrites-saved-edit: while the file is %s',
  (_state, replaceFile) => {
    let app;
    beforeEach(async () => {
      app = await replaceFile(await openEditedDocument());
    });

    it('shows the external text', () => {
      expect(app.editor.text).toBe('# Trip\n- charger\n');
    });

    it('says that saved lines are gone', () => {
      expect(app.store.getState().overwriteNotice).not.toBeNull();
    });

    it('does not say so again once dismissed', async () => {
      await app.runThunk(dismissOverwriteNotice());

      const { store } = await relaunchStore(app.device, NOTE_URI);

      expect(store.getState().overwriteNotice).toBeNull();
    });

    it('can restore the saved version, also after further edits', async () => {
      await app.typeAndAutosave('- map\n');
      const savedText = (await listVersionTexts(app)).find(text =>
        text.includes('- passport'),
      );

      await app.runThunk(restoreVersion(savedText));
      await advanceTimers(AUTOSAVE_DELAY_MS);

      expect(app.fileSystem.getText(NOTE_URI)).toBe('# Trip\n- passport\n');
    });
  },
);

it('shows no notice when a reload only adds lines', async () => {
  const { store } = await reloadWithContent(
    await openEditedDocument(),
    '# Trip\n- charger\n- passport\n',
  );

  expect(store.getState().overwriteNotice).toBeNull();
});
