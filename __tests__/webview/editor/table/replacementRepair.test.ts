/** @jest-environment jsdom */
import { TestEditor } from '../../../../test/TestEditor';
import { createFindApi } from '../../../../webview/editor/find/createFindApi';
import { matchIndexField } from '../../../../webview/editor/find/findState';
import { tableGrid } from '../../../../webview/editor/table/tableGrid';

const HEADER = '| h | i |\n| - | - |\n';

function startFind(body, text, mode = tableGrid) {
  const editor = new TestEditor(HEADER + body, [matchIndexField, mode]);
  const find = createFindApi(editor);
  find.setFindQuery({ text, isCaseSensitive: false, isWholeWord: false });
  return { editor, find };
}

it('escapes the pipes of a replacement in cells only', () => {
  const { editor, find } = startFind('| x x | x |\n\nx', 'x');

  find.replaceAllMatches('a|b');

  expect(editor.text).toBe(`${HEADER}| a\\|b a\\|b | a\\|b |\n\na|b`);
});

it('selects the next match after an escaped replacement', () => {
  const { editor, find } = startFind('| x | x |', 'x');

  find.replaceMatch('||x');

  expect(editor.markedText).toBe(`${HEADER}| \\|\\|x | «x» |`);
});

it('keeps a final backslash from escaping a border', () => {
  const { editor, find } = startFind('|x|y|', 'x');

  find.replaceMatch('\\');

  expect(editor.text).toBe(`${HEADER}|\\ |y|`);
});

it('replaces a match that includes a border literally', () => {
  const { editor, find } = startFind('| x | y |', 'x | y');

  find.replaceMatch('y | x');

  expect(editor.text).toBe(`${HEADER}| y | x |`);
});

it('escapes nothing without the grid', () => {
  const { editor, find } = startFind('| x |', 'x', []);

  find.replaceMatch('a | b');

  expect(editor.text).toBe(`${HEADER}| a | b |`);
});
