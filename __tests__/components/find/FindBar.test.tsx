import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressControl,
  pressRow,
  renderApp,
} from '../../../test/renderApp';
import { TestDevice } from '../../../test/TestDevice';

jest.useFakeTimers();

async function openFindBar(pageMethods = {}) {
  const { editor } = await renderApp(new TestDevice({ 'Notes/a.md': 'text' }));
  Object.assign(editor.methods, pageMethods);
  await pressRow('a.md');
  await pressControl('Find');
  return editor;
}

async function enterText(placeholder, text) {
  await fireEvent.changeText(screen.getByPlaceholderText(placeholder), text);
  await advanceTime();
}

async function findMatches(matchNumber, matchCount, pageMethods = {}) {
  const editor = await openFindBar(pageMethods);
  await enterText('Find', 'ferry');
  await act(async () =>
    editor.app.notify('reportFindStatus', { matchNumber, matchCount }),
  );
  return editor;
}

it.each([
  ['Match case', { isCaseSensitive: true, isWholeWord: false }],
  ['Whole word', { isCaseSensitive: false, isWholeWord: true }],
])('sends the query with %s', async (name, expectedOptions) => {
  const editor = await findMatches(1, 2);

  await pressControl(name, 'switch');

  expect(editor.getLastArguments('setFindQuery')).toEqual([
    { text: 'ferry', ...expectedOptions },
  ]);
});

it('starts with the selected text', async () => {
  await openFindBar({ getSuggestedQuery: () => 'Reine' });

  expect(screen.getByPlaceholderText('Find')).toHaveDisplayValue('Reine');
});

it.each([
  [3, 12, '3 of 12'],
  [0, 0, '0 of 0'],
])('shows match %i of %i', async (matchNumber, matchCount, expectedText) => {
  await findMatches(matchNumber, matchCount);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('disables Replace all while nothing matches', async () => {
  await findMatches(0, 0);

  expect(screen.getByRole('button', { name: 'Replace all' })).toBeDisabled();
});

it.each([
  ['Next match', 'next'],
  ['Previous match', 'previous'],
])('sends the direction of %s', async (name, expectedDirection) => {
  const editor = await findMatches(1, 2);

  await pressControl(name);

  expect(editor.getLastArguments('selectMatch')).toEqual([expectedDirection]);
});

it("selects the next match for the keyboard's search key", async () => {
  const editor = await findMatches(1, 2);

  await fireEvent(screen.getByPlaceholderText('Find'), 'submitEditing');

  expect(editor.getLastArguments('selectMatch')).toEqual(['next']);
});

it('sends the replacement', async () => {
  const editor = await findMatches(1, 2);
  await enterText('Replace with', 'boat');

  await pressControl('Replace');

  expect(editor.getLastArguments('replaceMatch')).toEqual(['boat']);
});

it('reports the count after Replace all', async () => {
  await findMatches(1, 12, { replaceAllMatches: () => 12 });

  await pressControl('Replace all');

  expect(screen.getByText('Replaced 12 matches')).toBeOnTheScreen();
});

it('removes the highlights when it closes', async () => {
  const editor = await findMatches(1, 2);

  await pressControl('Close');

  expect(editor.getLastArguments('setFindQuery')).toEqual([null]);
});
