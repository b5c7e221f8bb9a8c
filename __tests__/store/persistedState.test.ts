import { listVersions, readVersionText } from '../../src/history/versions';
import { DEFAULT_SETTINGS } from '../../src/settings/model';
import { settingsChanged } from '../../src/settings/settingsSlice';
import { launchStore, relaunchStore } from '../../test/launchStore';
import { silenceLoggedFailures } from '../../test/silenceLoggedFailures';
import { TestDevice } from '../../test/TestDevice';
import storageVersion1 from './storageVersion1.json';

jest.useFakeTimers({ now: new Date('2027-01-09T12:00:00Z') });

it('keeps the settings after a relaunch', async () => {
  const { device, runThunk } = await launchStore(new TestDevice());
  await runThunk(settingsChanged({ fontSize: 20 }));

  const { store } = await relaunchStore(device);

  expect(store.getState().settings.fontSize).toBe(20);
});

describe.each(['{"fontSize":', '{"fontSize":99}'])(
  'with the invalid value %s',
  storedJson => {
    silenceLoggedFailures();
    let device;
    beforeEach(() => {
      device = new TestDevice();
      device.keyValueStore.values.set('settings', storedJson);
    });

    it('falls back to the defaults', async () => {
      const { store } = await launchStore(device);

      expect(store.getState().settings).toEqual(DEFAULT_SETTINGS);
    });

    it('does not overwrite it at launch', async () => {
      await launchStore(device);

      expect(device.keyValueStore.values.get('settings')).toBe(storedJson);
    });

    it('keeps a backup when the user changes a setting', async () => {
      const { runThunk } = await launchStore(device);

      await runThunk(settingsChanged({ fontSize: 20 }));

      expect(device.keyValueStore.values.get('backup:settings')).toBe(
        storedJson,
      );
    });
  },
);

describe('after a failed read', () => {
  silenceLoggedFailures();

  it('never overwrites the stored value', async () => {
    const device = new TestDevice();
    device.storeValue('settings', { monospace: true });
    device.keyValueStore.isReadFailing = true;
    const { runThunk } = await launchStore(device);

    await runThunk(settingsChanged({ fontSize: 20 }));

    expect(device.keyValueStore.values.get('settings')).toBe(
      '{"monospace":true}',
    );
  });
});

// The fixture is what released apps have stored. It must never be edited.
describe('with storage format 1', () => {
  const { values, privateFiles } = storageVersion1;
  const URI = 'f1/Travel/trip.md';
  let device;
  beforeEach(() => {
    device = new TestDevice({ 'Notes/Travel/trip.md': '# Trip\r\n' });
    Object.entries(values).forEach(([key, value]) =>
      device.storeValue(key, value),
    );
    Object.entries(privateFiles).forEach(([name, value]) =>
      device.privateFiles.values.set(name, JSON.stringify(value)),
    );
  });

  it('loads the settings and the Library', async () => {
    const { store } = await launchStore(device);

    expect(store.getState()).toMatchObject({
      settings: values.settings,
      recentFiles: values.recentFiles,
      library: {
        folders: values.folders,
        removedFolders: values.removedFolders,
        expandedUris: values.expandedDirectories,
      },
    });
  });

  it("loads a file's view preferences", async () => {
    const { store } = await relaunchStore(device, URI);

    expect(store.getState().view.prefs).toEqual(values[`prefs:${URI}`]);
  });

  it('recovers the unsaved edits', async () => {
    await relaunchStore(device, URI);

    expect(device.fileSystem.getText('Notes/Travel/trip.md')).toBe(
      '# Trip\r\n- passport\r\n',
    );
  });

  it('reads the version history', async () => {
    const { runThunk } = await relaunchStore(device, URI);

    const versions = await runThunk(listVersions());

    expect(await runThunk(readVersionText(versions.at(-1)))).toBe('# Draft\n');
  });
});
