import { findShortcut } from '../../src/shortcuts/domShortcuts';

const NO_MODIFIERS = {
  metaKey: false,
  ctrlKey: false,
  altKey: false,
  shiftKey: false,
};

it.each([
  [
    'Cmd+2 on an Apple platform',
    { key: '2', code: 'Digit2', metaKey: true },
    true,
    'showSplit',
  ],
  [
    'Ctrl+Shift+F elsewhere',
    { key: 'F', code: 'KeyF', ctrlKey: true, shiftKey: true },
    false,
    'searchAllFolders',
  ],
  [
    'the 1 key of a French layout',
    { key: '&', code: 'Digit1', ctrlKey: true },
    false,
    'showEditor',
  ],
  [
    'the S key of a Russian layout',
    { key: 'ы', code: 'KeyS', ctrlKey: true },
    false,
    'saveDocument',
  ],
  [
    "macOS's own Ctrl+E",
    { key: 'e', code: 'KeyE', ctrlKey: true },
    true,
    undefined,
  ],
  [
    'AltGr+2',
    { key: '@', code: 'Digit2', ctrlKey: true, altKey: true },
    false,
    undefined,
  ],
])('maps %s', (_keys, event, isApplePlatform, expectedName) => {
  expect(
    findShortcut({ ...NO_MODIFIERS, ...event }, isApplePlatform)?.name,
  ).toBe(expectedName);
});
