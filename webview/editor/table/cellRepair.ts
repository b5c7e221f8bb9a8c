import type {
  ChangeDesc,
  ChangeSpec,
  EditorState,
  Text,
} from '@codemirror/state';
import type { TextChange } from '../../../src/text/textChange';
import { unescapedPipes, type Cell } from './tableRow';

/** A cell whose range is known although its edited text may no longer parse as one cell. */
export type EditedCell = Pick<
  Cell,
  'from' | 'to' | 'hasPipeBefore' | 'hasPipeAfter'
>;

// Without a leading pipe, a row that starts like this loses its first cell or becomes another block.
const blockStart =
  /^(?:$|[\s><]|(?:#+|[-+*]|\d+[.)])(?:\s|$)|[-*_= ]+$|```|~~~|\$\$|\[.*\]:)/;

export function mapEditedCell(
  cell: EditedCell,
  changes: ChangeDesc,
): EditedCell {
  const from = changes.mapPos(cell.from, -1);
  return { ...cell, from, to: changes.mapPos(cell.to, 1) };
}

/** Returns the insertions that make the range of `cell` in `doc` parse as exactly one cell. */
export function listCellRepairs(doc: Text, cell: EditedCell): TextChange[] {
  const source = doc.sliceString(cell.from, cell.to);
  const repairs: TextChange[] = [];
  function insertText(from: number, insert: string): void {
    repairs.push({ from, to: from, insert });
  }

  if (!cell.hasPipeBefore && blockStart.test(source)) {
    insertText(cell.from, '| ');
  }
  for (const { index } of source.matchAll(unescapedPipes)) {
    insertText(cell.from + index, '\\');
  }
  if (cell.hasPipeAfter && source.endsWith('\\')) {
    insertText(cell.to, ' ');
  }
  if (!cell.hasPipeAfter && source.trim() === '') {
    insertText(cell.to, ' |');
  }
  return repairs;
}

/** Returns the repairs that `editedCells` need after `changeSpec`, with offsets into the changed text. */
export function listEditRepairs(
  state: EditorState,
  changeSpec: ChangeSpec,
  editedCells: EditedCell[],
): TextChange[] {
  if (editedCells.length === 0) {
    return [];
  }
  const distinctCells = new Map(editedCells.map(cell => [cell.from, cell]));
  const changes = state.changes(changeSpec);
  const doc = changes.apply(state.doc);
  return [...distinctCells.values()].flatMap(cell =>
    listCellRepairs(doc, mapEditedCell(cell, changes)),
  );
}
