import { indentLess, indentMore } from '@codemirror/commands';
import type {
  ChangeSpec,
  EditorState,
  StateCommand,
  Text,
  TransactionSpec,
} from '@codemirror/state';
import { createCommand, planMarkerChanges } from './createCommand';
import {
  findParentItem,
  findPreviousSibling,
  getContentIndent,
  getIndentWidth,
  getNextListMarker,
  hasSameQuoteDepth,
  isBlankLine,
  isNumbered,
  parseLinePrefix,
  type LinePrefix,
} from './linePrefix';
import { findAncestor, isProseLine } from './syntaxContext';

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

/** Returns `item`, the selected items after it at its level, and the lines nested in them. */
function listMovedLines(state: EditorState, item: LinePrefix): LinePrefix[] {
  const { doc, selection } = state;
  const prefixes = [item];
  for (let number = item.line.number + 1; number <= doc.lines; number += 1) {
    const prefix = parseLinePrefix(doc.line(number));
    if (!hasSameQuoteDepth(prefix, item)) {
      break;
    }
    if (isBlankLine(prefix)) {
      continue;
    }
    const extraWidth = getIndentWidth(prefix) - getIndentWidth(item);
    const isSelectedItem =
      prefix.listMarker !== '' && prefix.line.from < selection.main.to;
    if (extraWidth < (isSelectedItem ? 0 : 1)) {
      break;
    }
    prefixes.push(prefix);
  }
  return prefixes;
}

/** Moves items to `indent`. Numbered ones count on from `newSibling`, or from 1, as a nested list must. */
function planItemMove(
  state: EditorState,
  item: LinePrefix,
  indent: string,
  newSibling: LinePrefix | null,
): TransactionSpec | null {
  let marker =
    newSibling && isNumbered(newSibling) ? newSibling.listMarker : '0.';
  const changes: ChangeSpec[] = [];
  for (const prefix of listMovedLines(state, item)) {
    const { indentFrom, listFrom, listMarker } = prefix;
    const extraWidth = getIndentWidth(prefix) - getIndentWidth(item);
    // Spaces before a tab add no width, so a tab is kept only after other tabs.
    const extraIndent = /^\t*$/.test(indent + item.indent + prefix.indent)
      ? prefix.indent.slice(item.indent.length)
      : ' '.repeat(extraWidth);
    changes.push({
      from: indentFrom,
      to: listFrom,
      insert: indent + extraIndent,
    });
    if (extraWidth === 0 && isNumbered(prefix)) {
      marker = getNextListMarker(marker);
      changes.push({
        from: listFrom,
        to: listFrom + listMarker.length,
        insert: marker,
      });
    }
  }
  return planMarkerChanges(state, changes);
}

/** Returns the last direct child of `parent`, whose next sibling is `item`. */
function findLastChild(
  doc: Text,
  parent: LinePrefix,
  item: LinePrefix,
): LinePrefix | null {
  let child: LinePrefix | null = null;
  for (
    let number = parent.line.number + 1;
    number < item.line.number;
    number += 1
  ) {
    const prefix = parseLinePrefix(doc.line(number));
    if (
      prefix.listMarker &&
      getIndentWidth(prefix) <= getIndentWidth(child ?? prefix)
    ) {
      child = prefix;
    }
  }
  return child;
}

const indentItems = createCommand(state => {
  const item = findSelectedItem(state);
  const newParent = item && findPreviousSibling(state.doc, item);
  if (!item || !newParent) {
    return null;
  }
  const newSibling = findLastChild(state.doc, newParent, item);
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
