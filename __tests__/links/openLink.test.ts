import { Linking } from 'react-native';
import { navigateBack } from '../../src/document/openDocument';
import { selectActiveUri } from '../../src/document/selectors';
import { listNoteSuggestions } from '../../src/links/noteSuggestions';
import { createLinkedNote, openLink } from '../../src/links/openLink';
import { advanceTimers, relaunchStore } from '../../test/launchStore';
import { TestDevice } from '../../test/TestDevice';

const SOURCE_URI = 'Notes/Travel/trip.md';
const OTHER_PATHS = [
  'Travel/Plan.md',
  'Plan.md',
  'Inbox.md',
  'Archive/Inbox.md',
  'Archive/2026/Old trip.MD',
  'Travel/e\u0301tude.md',
  'Travel/100%.md',
];

jest.useFakeTimers();

let app;
beforeEach(async () => {
  Linking.openURL.mockClear();
  const uris = [SOURCE_URI, ...OTHER_PATHS.map(path => `Notes/${path}`)];
  app = await relaunchStore(
    new TestDevice(Object.fromEntries(uris.map(uri => [uri, '']))),
    SOURCE_URI,
  );
});

const followLink = (syntax, target) =>
  app.runThunk(openLink({ syntax, target }));

it.each([
  ['markdown', './Plan.md', 'Travel/Plan.md'],
  ['markdown', '../Plan.md', 'Plan.md'],
  ['markdown', '/Archive/2026/Old%20trip.MD', 'Archive/2026/Old trip.MD'],
  ['markdown', '%C3%A9tude.md', 'Travel/e\u0301tude.md'],
  ['markdown', '100%.md', 'Travel/100%.md'],
  ['wiki', 'Plan', 'Travel/Plan.md'],
  ['wiki', 'Inbox#Today', 'Inbox.md'],
  ['wiki', 'old trip', 'Archive/2026/Old trip.MD'],
])('resolves the %s link %s', async (syntax, target, expectedPath) => {
  await followLink(syntax, target);

  expect(selectActiveUri(app.store.getState())).toBe(`Notes/${expectedPath}`);
});

it('returns to the linking file on Back', async () => {
  await followLink('wiki', 'Plan');

  await app.runThunk(navigateBack());

  expect(selectActiveUri(app.store.getState())).toBe(SOURCE_URI);
});

it.each([
  ['markdown', 'Plan.md#day-one-1', 9],
  ['wiki', 'Plan#Day one', 3],
  ['wiki', '#Day one', 3],
])(
  'scrolls to the heading of the %s link %s',
  async (syntax, target, expectedLine) => {
    app.editor.methods.getHeadings = () =>
      [3, 9].map(line => ({ level: 2, text: 'Day one', line }));

    await followLink(syntax, target);

    expect(app.editor.getLastArguments('scrollToLine')).toEqual([expectedLine]);
  },
);

it.each([
  ['https://example.org', 1],
  ['mailto:someone@example.org', 1],
  ['javascript:alert(1)', 0],
  ['file:///a.md', 0],
  ['tel:1', 0],
])('hands %s to the system %i times', async (target, expectedCount) => {
  await followLink('markdown', target);

  expect(Linking.openURL).toHaveBeenCalledTimes(expectedCount);
});

it('offers to create a missing note beside the file', async () => {
  await followLink('wiki', 'Version 1.2');

  expect(app.store.getState().modal).toEqual({
    type: 'missingNote',
    uri: 'Notes/Travel/Version 1.2.md',
  });
});

it('says that a link leaves the root', async () => {
  await followLink('markdown', '../../outside.md');

  expect(app.store.getState().snackbar.message).toBe(
    '../../outside.md is outside this folder',
  );
});

it('creates the directories of a missing note', async () => {
  await app.runThunk(createLinkedNote('Notes/New/idea.md'));

  expect(app.fileSystem.listFilePaths()).toContain('Notes/New/idea.md');
});

it('suggests a path only for a name that is not unique', async () => {
  const suggestions = await app.runThunk(listNoteSuggestions());

  expect(suggestions.map(({ target }) => target)).toEqual(
    expect.arrayContaining(['Old trip', '/Plan', 'Travel/Plan']),
  );
});

it('opens a note under its name on disk when the file system ignores letter case', async () => {
  app.fileSystem.isCaseInsensitive = true;

  await followLink('wiki', 'archive/inbox');

  expect(selectActiveUri(app.store.getState())).toBe('Notes/Archive/Inbox.md');
});

it('drops a link that resolves after the user has left the file', async () => {
  app.fileSystem.latenciesMs.hasEntry = 1000;
  app.store.dispatch(openLink({ syntax: 'wiki', target: 'Plan' }));

  await app.runThunk(navigateBack());
  await advanceTimers(1000);

  expect(selectActiveUri(app.store.getState())).toBeNull();
});
