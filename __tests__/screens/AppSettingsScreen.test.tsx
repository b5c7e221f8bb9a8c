import { screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { FakeDesktop } from '../../test/FakeDesktop';
import {
  pressControl,
  pressRow,
  renderApp,
  selectMenuItem,
} from '../../test/renderApp';
import { TestDevice } from '../../test/TestDevice';

jest.useFakeTimers();

function createDevice(settings = {}) {
  const device = new TestDevice({ 'Notes/a.md': 'text' });
  device.storeValue('settings', settings);
  return device;
}

it('applies a stored theme at launch', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  await renderApp(createDevice({ theme: 'dark' }));

  expect(setColorScheme.mock.calls).toEqual([['dark']]);
});

it('stores a selected theme for the launch screen', async () => {
  const { services } = await renderApp(createDevice());
  await pressControl('Settings');

  await pressControl('Light', 'radio');

  expect(services.setLaunchTheme).toHaveBeenLastCalledWith('light');
});

it.each([
  [12, 'Decrease font size'],
  [28, 'Increase font size'],
])('stops the font size at %i', async (fontSize, buttonName) => {
  await renderApp(createDevice({ fontSize }));

  await pressControl('Settings');

  expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
});

it('opens a file in the default mode', async () => {
  const { editor } = await renderApp(createDevice({ defaultMode: 'plain' }));

  await pressRow('a.md');

  expect(editor.getLastArguments('setMode')).toEqual(['plain']);
});

it.each([
  ['hides the autosave switch on a phone', {}, 0],
  [
    'shows the autosave switch on the desktop',
    { desktop: new FakeDesktop() },
    1,
  ],
])('%s', async (_behavior, serviceOverrides, expectedCount) => {
  await renderApp(createDevice(), serviceOverrides);

  await pressControl('Settings');

  expect(screen.queryAllByRole('switch', { name: 'Autosave' })).toHaveLength(
    expectedCount,
  );
});

it('restores a file from Recently deleted', async () => {
  const { fileSystem } = await renderApp(createDevice());
  await selectMenuItem('a.md', 'Delete');
  await pressControl('Delete');

  await pressControl('Settings');
  await pressControl('Recently deleted');
  await pressControl('Restore');

  expect(fileSystem.getText('Notes/a.md')).toBe('text');
});
