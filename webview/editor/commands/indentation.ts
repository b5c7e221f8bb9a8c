import { indentLess, indentMore } from '@codemirror/commands';
import type {
  ChangeSpec,
  EditorState,
  StateCommand,
  TransactionSpec,
} from '@codemirror/state';
import {
  findAncestor,
  isProseLine,
  listSelectedLines,
} from '../markdown/syntaxContext';
import { createCommand, planMarkerChanges } from './createCommand';
import {
  getContentIndent,
  getIndentWidth,
  getNextListMarker,
  isNumbered,
  parseLinePrefix,
  type LinePrefix,
} from './linePrefix';
import {
  findLastChild,
  findParentItem,
  findPreviousSibling,
  listNestedLines,
  type NestedLine,
} from './listStructure';

/** Returns the list item on whose first line the selection starts. */
function findSelectedItem(state: EditorState): LinePrefix | null {
  const line = state.doc.lineAt(state.selection.main.from);
  const prefix = parseLinePrefix(line);
  return prefix.listMarker && isProseLine(state, line) ? prefix : null;
}

function isInCode(state: EditorState): boolean {
  const names = ['FencedCode', 'BlockMath', 'FrontMatter'];
  return findAncestor(state, state.selection.main.from, 0, names) !== null;
}

export function canChangeIndent(state: EditorState): boolean {
  return findSelectedItem(state) !== null || isInCode(state);
}

/** Moves `nestedLine` as far as `item` moves when its indentation becomes `newIndent`. */
function shiftLine(
  nestedLine: NestedLine,
  item: LinePrefix,
  newIndent: string,
): ChangeSpec {
  const { indent, indentFrom } = nestedLine;
  const ownIndent = indent.slice(item.indent.length);
  // Spaces before a tab add no width.
  const isReusable =
    indent.startsWith(item.indent) &&
    !(newIndent.endsWith(' ') && ownIndent.startsWith('\t'));
  const ownWidth = getIndentWidth(nestedLine) - getIndentWidth(item);
  return {
    from: indentFrom,
    to: indentFrom + indent.length,
    insert: newIndent + (isReusable ? ownIndent : ' '.repeat(ownWidth)),
  };
}

/**
 * Moves the selected items at the level of `firstItem` to `newIndent`, with their nested lines.
 * Numbered ones count on from `newSibling`, or from 1, as a nested list must.
 */
function planItemMove(
  state: EditorState,
  firstItem: LinePrefix,
  newIndent: string,
  newSibling: LinePrefix | null,
): TransactionSpec | null {
  const items = listSelectedLines(state)
    .filter(line => isProseLine(state, line))
    .map(parseLinePrefix)
    .filter(
      ({ quote, indent, listMarker }) =>
        listMarker && quote === firstItem.quote && indent === firstItem.indent,
    );
  let marker =
    newSibling && isNumbered(newSibling) ? newSibling.listMarker : '0.';
  const changes: ChangeSpec[] = [];
  for (const item of items) {
    changes.push(shiftLine(item, item, newIndent));
    if (isNumbered(item)) {
      marker = getNextListMarker(marker);
      const from = item.listFrom;
      changes.push({ from, to: from + item.listMarker.length, insert: marker });
    }
    changes.push(
      listNestedLines(state.doc, item).map(line =>
        shiftLine(line, item, newIndent),
      ),
    );
  }
  return planMarkerChanges(state, changes);
}

const indentItems = createCommand(state => {
  const item = findSelectedItem(state);
  const newParent = item && findPreviousSibling(state.doc, item);
  if (!item || !newParent) {
    return null;
  }
  const newSibling = findLastChild(state.doc, newParent);
  const indent = item.indent.endsWith('\t')
    ? `${item.indent}\t`
    : getContentIndent(newParent);
  return planItemMove(state, item, newSibling?.indent ?? indent, newSibling);
});

const outdentItems = createCommand(state => {
  const item = findSelectedItem(state);
  if (!item?.indent) {
    return null;
  }
  const parent = findParentItem(state.doc, item);
  return planItemMove(state, item, parent?.indent ?? '', parent);
});

/** Nests list items under the item above, or indents code. Indented prose would turn into a code block. */
export const indentLines: StateCommand = target =>
  isInCode(target.state) ? indentMore(target) : indentItems(target);

export const outdentLines: StateCommand = target =>
  isInCode(target.state) ? indentLess(target) : outdentItems(target);
