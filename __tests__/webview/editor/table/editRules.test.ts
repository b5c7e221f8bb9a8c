/** @jest-environment jsdom */
import { TableEditor } from '../../../../test/TableEditor';

const HEAD = '| a | b |\n|---|---|\n';

it.each([
  ['escapes a pipe', '| 1^ | 2 |', '|', '| 1\\|^ | 2 |'],
  ['keeps an escape that the user typed', '| 1\\^ | 2 |', '|', '| 1\\|^ | 2 |'],
  ['keeps a backslash off the border', '|1^|2|', '\\', '|1\\^ |2|'],
  ['joins lines', '| ^ | 2 |', 'x\n\ny\n', '| x y^ | 2 |'],
  ['keeps a trailing space', '| 1^ | 2 |', ' ', '| 1 ^ | 2 |'],
  ['keeps a row from becoming a list', '^1 | 2', '- ', '| - ^1 | 2'],
  ['keeps the selected borders', '| 1^1 | 2^2 |', 'x', '| 1x^ | 2 |'],
  ['starts a paragraph below the table', '|1|2|\n^', 'x', '|1|2|\n\nx^'],
  ['accepts a row below the table', '|1|2|\n^', '|3|4|', '|1|2|\n|3|4^|'],
])('an insertion %s', (_behavior, body, text, expectedBody) => {
  const editor = new TableEditor(HEAD + body);

  editor.insertText(text, 'input.paste');

  expect(editor.markedText).toBe(HEAD + expectedBody);
});

it.each([
  ['Backspace', 'keeps the padding', '| 1 | ^2 |', '| 1 | ^2 |'],
  ['Backspace', 'keeps a pipe', '|1|^2|', '|1|^2|'],
  ['Backspace', 'keeps a line break', '1 | 2\n^3 | 4', '1 | 2\n^3 | 4'],
  ['Backspace', 'deletes a typed space', '| 1 ^ | 2 |', '| 1^ | 2 |'],
  ['Backspace', 'deletes a pipe with its escape', '|1\\|^|2|', '|1^|2|'],
  ['Backspace', 'keeps an emptied first cell', '1^ | 2', '| ^ | 2'],
  ['Backspace', 'keeps an emptied last cell', '1 | 2^', '1 | ^ |'],
  ['Backspace', 'steps over the blank line', '|1|2|\n\n^x', '|1|2|\n^\nx'],
  ['Backspace', 'steps into the last cell', '|1|2|\n^\nx', '|1|2^|\n\nx'],
  ['Backspace', 'deletes a spare blank line', '|1|2|\n\n\n^x', '|1|2|\n\n^x'],
  ['Delete', 'keeps a pipe', '|1^|2|', '|1^|2|'],
  ['Delete', 'deletes an escape with its pipe', '|^\\|1|2|', '|^1|2|'],
  ['Delete', 'keeps the blank line', '1 | 2^\n\nx', '1 | 2^\n\nx'],
  ['Ctrl-Backspace', 'stops at the border', '| 1 | ^2 |', '| 1 | ^2 |'],
  ['Alt-ArrowUp', 'reorders body rows', '|1|2|\n|3^|4|', '|3^|4|\n|1|2|'],
  ['Alt-ArrowUp', 'keeps a row below the header', '|1^|2|', '|1^|2|'],
])('%s %s', (key, _behavior, body, expectedBody) => {
  const editor = new TableEditor(HEAD + body);

  editor.pressKey(key);

  expect(editor.markedText).toBe(HEAD + expectedBody);
});

it.each([
  ['across rows', '|a|b^b|\n|-|-|\n|1^1|2|', '|a|b^|\n|-|-|\n|1|2|'],
  ['into a table', 'x^x\n\n|a^a|b|\n|-|-|', 'x^\n|a|b|\n|-|-|'],
  ['out of a table', '|a|\n|-|\n|1^1|\n\nx^x', '|a|\n|-|\n|1^|\n\nx'],
  ['between tables', '|a^a|\n|-|\n\nx\n\n|b^b|\n|-|', '|a^|\n|-|\n\n|b|\n|-|'],
  ['around a table', 'x\n\n^|a|\n|-|\n|1|^', 'x\n\n^'],
])(
  'deleting a selection %s leaves no partial row',
  (_range, text, expectedText) => {
    const editor = new TableEditor(text);

    editor.pressKey('Backspace');

    expect(editor.markedText).toBe(expectedText);
  },
);

it('keeps the selection of a formatting command', () => {
  const { view } = new TableEditor('| ^a^ |\n|-|');

  view.dispatch({
    changes: [2, 3].map(from => ({ from, insert: '**' })),
    selection: { anchor: 4, head: 5 },
  });

  expect(view.state.selection.main).toMatchObject({ from: 4, to: 5 });
});

it('lets a selected table be quoted', () => {
  const editor = new TableEditor('^|a|\n|-|^');

  editor.view.dispatch({
    changes: [0, 4].map(from => ({ from, insert: '> ' })),
  });

  expect(editor.text).toBe('> |a|\n> |-|');
});

it('undoes a pipe and its escape together', () => {
  const editor = new TableEditor(`${HEAD}| 1^ | 2 |`);
  editor.insertText('|');

  editor.pressKey('Ctrl-z');

  expect(editor.markedText).toBe(`${HEAD}| 1^ | 2 |`);
});

it('leaves composed text as the IME wrote it', () => {
  const editor = new TableEditor(`${HEAD}| ^ | 2 |`);

  editor.insertText('x|y', 'input.type.compose');

  expect(editor.markedText).toBe(`${HEAD}| x|y^ | 2 |`);
});
