/** @jest-environment jsdom */
import { TableEditor } from '../../../../test/TableEditor';

const HEAD = '| a | b |\n|---|---|\n';

function getTextAfterKey(markedText, key) {
  const editor = new TableEditor(markedText);
  editor.pressKey(key);
  return editor.markedText;
}

describe.each([
  ['a key event', editor => editor.pressKey('Enter')],
  ['an inserted line break', editor => editor.insertText('\n')],
])('Enter as %s', (_source, pressEnter) => {
  it.each([
    ['moves down the column', `${HEAD}|1|^2|\n|3|4|`, `${HEAD}|1|2|\n|3|4^|`],
    ['adds a row at the end', `${HEAD}|1|2^|`, `${HEAD}|1|2|\n| ^ |  |`],
    [
      'leaves from an empty last row',
      `${HEAD}|1|2|\n| ^ |  |`,
      `${HEAD}|1|2|\n\n^`,
    ],
    ['starts a table', '| a | b |^', '| a | b |\n| --- | --- |\n| ^ |  |'],
    ['starts a table above text', '|a|^\nx', '|a|\n| --- |\n| ^ |\n\nx'],
    ['starts a table below text', 'x\n|a|^', 'x\n|a|\n| --- |\n| ^ |'],
    ['starts a table in a quote', '> |a|^', '> |a|\n> | --- |\n> | ^ |'],
    ['starts a table in a list', '- |a|^', '- |a|\n  | --- |\n  | ^ |'],
    ['starts no table from prose', 'this | that^', 'this | that\n^'],
    ['starts no table in code', '```\n|a|^\n```', '```\n|a|\n^\n```'],
  ])('%s', (_behavior, text, expectedText) => {
    const editor = new TableEditor(text);

    pressEnter(editor);

    expect(editor.markedText).toBe(expectedText);
  });
});

it.each([
  ['Tab', '| ^1 | 2 |', '| 1 | 2^ |'],
  ['Shift-Tab', '|1|2|\n|^3|4|', '|1|2^|\n|3|4|'],
  ['Ctrl-Enter', '|1^|2|', '|1|2|\n\n^'],
  ['ArrowRight', '| 1^   |   2 |', '| 1   |   ^2 |'],
  ['ArrowRight', '| 1 | 2^ |\n| 3 | 4 |', '| 1 | 2 |\n| ^3 | 4 |'],
  ['ArrowRight', '| ^\\| | 2 |', '| \\|^ | 2 |'],
  ['ArrowRight', '| 1 | 2^ |\n', '| 1 | 2 |\n^'],
  ['ArrowLeft', '| 1 | ^ |', '| 1^ |  |'],
  ['ArrowLeft', '|1|2|\n|^3|4|', '|1|2^|\n|3|4|'],
  ['Home', '| 1 | 22^ |', '| 1 | ^22 |'],
  ['End', '| ^11 | 2 |', '| 11^ | 2 |'],
])('%s moves the caret from %j to %j', (key, body, expectedBody) => {
  expect(getTextAfterKey(HEAD + body, key)).toBe(HEAD + expectedBody);
});

it.each([
  ['ArrowRight', 'a|b^\n-|-\n1|2', 'a|b\n-|-\n^1|2'],
  ['ArrowLeft', 'a|b\n-|-\n^1|2', 'a|b^\n-|-\n1|2'],
])('%s skips the delimiter row', (key, text, expectedText) => {
  expect(getTextAfterKey(text, key)).toBe(expectedText);
});

it('Tab selects a placeholder heading, so that typing replaces it', () => {
  const editor = new TableEditor('| Item^ | Column 2 |\n|-|-|');

  editor.pressKey('Tab');
  editor.insertText('Cost');

  expect(editor.text).toBe('| Item | Cost |\n|-|-|');
});
