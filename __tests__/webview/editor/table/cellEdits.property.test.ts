/** @jest-environment jsdom */
import fc from 'fast-check';
import { TableEditor } from '../../../../test/TableEditor';
import {
  findTable,
  listRows,
} from '../../../../webview/editor/table/tableModel';

const INTRODUCTION = 'Before\n\n';

const cellText = fc.constantFrom('a', 'two words', '京都', 'שלום', '`p\\|q`');

const tableText = fc
  .record({
    rows: fc.array(fc.array(cellText, { minLength: 1, maxLength: 3 }), {
      maxLength: 3,
    }),
    prefix: fc.constantFrom('', '> '),
    padding: fc.constantFrom('', ' ', '   '),
    hasOuterPipes: fc.boolean(),
  })
  .map(({ rows, prefix, padding, hasOuterPipes }) =>
    [['h', 'i'], [':-', '-:'], ...rows]
      .map(cells => cells.join(`${padding}|${padding}`))
      .map(row => (hasOuterPipes ? `|${padding}${row}${padding}|` : row))
      .map(row => prefix + row)
      .join('\n'),
  );

const insertedText = fc.string({
  unit: fc.constantFrom(...'x |\\\n\t-=#>*`$<', '1. ', '~~~', '[^1]:'),
  minLength: 1,
  maxLength: 4,
});

const edit = fc.oneof(
  fc.record({ text: insertedText }),
  fc.record({ key: fc.constantFrom('Backspace', 'Delete', 'Ctrl-Backspace') }),
);

function openTable(text) {
  return new TableEditor(`^${INTRODUCTION}${text}\n\nAfter\n`);
}

function listEditorRows({ view }) {
  return listRows(findTable(view.state, INTRODUCTION.length));
}

function countCells(editor) {
  return listEditorRows(editor).map(row => row.cells.length);
}

function pickCell(editor, index) {
  const cells = listEditorRows(editor).flatMap(row => row.cells);
  return cells[index % cells.length];
}

function applyEdits(editor, selection, edits) {
  editor.view.dispatch({ selection });
  for (const { key, text } of edits) {
    if (key) {
      editor.pressKey(key);
    } else {
      editor.insertText(text, 'input.paste');
    }
  }
}

it('keeps every byte outside the edited cell', () => {
  fc.assert(
    fc.property(tableText, fc.nat(), fc.array(edit), (text, index, edits) => {
      const editor = openTable(text);
      const { from, to, textTo } = pickCell(editor, index);
      const textBefore = editor.text.slice(0, from);
      const textAfter = editor.text.slice(to);

      applyEdits(editor, { anchor: textTo }, edits);

      expect(editor.text.slice(0, from)).toBe(textBefore);
      expect(editor.text.slice(from).slice(-textAfter.length)).toBe(textAfter);
    }),
  );
});

it("keeps each row's cell count, whichever cells are selected", () => {
  fc.assert(
    fc.property(
      tableText,
      fc.nat(),
      fc.nat(),
      fc.array(edit),
      (text, anchorIndex, headIndex, edits) => {
        const editor = openTable(text);
        const expectedCounts = countCells(editor);
        const anchor = pickCell(editor, anchorIndex).textTo;
        const head = pickCell(editor, headIndex).textTo;

        applyEdits(editor, { anchor, head }, edits);

        expect(countCells(editor)).toEqual(expectedCounts);
      },
    ),
  );
});
