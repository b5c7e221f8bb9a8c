import { EditorState, type TransactionSpec } from '@codemirror/state';
import {
  findLiteralBlock,
  findTableNode,
  isProseLine,
  type TextRange,
} from '../markdown/syntaxContext';
import { findEmptySpan, findSpanEnding } from './caretSpans';
import {
  getContentIndent,
  getNextListMarker,
  getOuterQuote,
  isBlankLine,
  parseLinePrefix,
  type LinePrefix,
} from './linePrefix';
import { findParentItem, findPreviousSibling } from './listStructure';
import { getSingleChange } from './singleChange';

function planReplacement(
  { from, to }: TextRange,
  insert: string,
): TransactionSpec {
  return {
    changes: { from, to, insert },
    selection: { anchor: from + insert.length },
  };
}

/** Returns the start of a new item after `item`. A list that numbers every item 1 stays that way. */
function createNextItem(state: EditorState, item: LinePrefix): string {
  const { quote, indent, listMarker, listGap, checkbox } = item;
  const isRepeated =
    /^1\D/.test(listMarker) &&
    findPreviousSibling(state.doc, item)?.listMarker === listMarker;
  const marker = isRepeated ? listMarker : getNextListMarker(listMarker);
  return quote + indent + marker + listGap + (checkbox && '[ ] ');
}

/** Takes an empty item or quote line out by one level. */
function planBlockEnd(state: EditorState, prefix: LinePrefix): TransactionSpec {
  const { line, listMarker } = prefix;
  const parent = listMarker && findParentItem(state.doc, prefix);
  if (parent) {
    return planReplacement(line, createNextItem(state, parent));
  }
  const quote = listMarker ? prefix.quote : getOuterQuote(prefix.quote);
  // Without a blank line between them, the next text would continue the paragraph above.
  const needsBlankLine =
    line.number > 1 &&
    !isBlankLine(parseLinePrefix(state.doc.line(line.number - 1)));
  return planReplacement(
    line,
    needsBlankLine ? `${quote.trimEnd()}\n${quote}` : quote,
  );
}

/** Plans Enter in a list, in a quote or before closing markers, and returns null elsewhere. It changes no other line. */
export function planLineBreak(state: EditorState): TransactionSpec | null {
  const selection = state.selection.main;
  const line = state.doc.lineAt(selection.from);
  const prefix = parseLinePrefix(line);
  const { quote, indent, listMarker, checkbox, headingFrom } = prefix;
  if (selection.from < headingFrom || findTableNode(state, line)) {
    return null;
  }

  const literalBlock = findLiteralBlock(state, line);
  if (literalBlock) {
    const opening = parseLinePrefix(state.doc.lineAt(literalBlock.from));
    return opening.quote && opening.indentFrom <= literalBlock.from
      ? planReplacement(selection, `\n${opening.quote}${indent}`)
      : null;
  }
  if (state.sliceDoc(headingFrom, line.to).trim() === '' && selection.empty) {
    return listMarker || quote ? planBlockEnd(state, prefix) : null;
  }
  if (checkbox && selection.to === headingFrom) {
    // The task moves down, and its check mark goes with it.
    const nextItem = createNextItem(state, { ...prefix, checkbox: '' });
    return planReplacement(
      { from: prefix.checkboxFrom, to: headingFrom },
      `[ ] \n${nextItem}${checkbox}`,
    );
  }
  const item = listMarker ? prefix : findParentItem(state.doc, prefix);
  const lineStart = item ? createNextItem(state, item) : quote;
  const ending = findSpanEnding(state);
  if (ending) {
    return planReplacement(ending, `${ending.markers}\n${lineStart}`);
  }
  return lineStart ? planReplacement(selection, `\n${lineStart}`) : null;
}

/** Plans Shift+Enter: a new line in the same list item or quote. */
export function planContinuationLine(
  state: EditorState,
): TransactionSpec | null {
  const selection = state.selection.main;
  const line = state.doc.lineAt(selection.from);
  const prefix = parseLinePrefix(line);
  return selection.from >= prefix.headingFrom && isProseLine(state, line)
    ? planReplacement(selection, `\n${prefix.quote}${getContentIndent(prefix)}`)
    : null;
}

/** Plans Backspace in an empty span or directly after a list or quote marker, which deletes whole markers. */
export function planMarkerDeletion(state: EditorState): TransactionSpec | null {
  const emptySpan = findEmptySpan(state);
  if (emptySpan) {
    return { changes: emptySpan };
  }
  const { head, empty } = state.selection.main;
  const line = state.doc.lineAt(head);
  const { quote, listMarker, indentFrom, listFrom, headingFrom } =
    parseLinePrefix(line);
  const marker = listMarker
    ? { from: listFrom, to: headingFrom }
    : { from: line.from + getOuterQuote(quote).length, to: indentFrom };
  const isAfterMarker = empty && marker.from < head && head === marker.to;
  return isAfterMarker && isProseLine(state, line) ? { changes: marker } : null;
}

/** An Android keyboard can send Enter as text, also after a corrected word, with no key event. */
export const typedLineBreakFilter = EditorState.transactionFilter.of(
  transaction => {
    const change =
      transaction.isUserEvent('input.type') && getSingleChange(transaction);
    // Chrome adds a second line break as the placeholder of a new, empty line.
    if (!change || !/^[^\n]*\n\n?$/.test(change.insert)) {
      return transaction;
    }
    const wordEdit = planReplacement(
      change,
      change.insert.replaceAll('\n', ''),
    );
    const lineBreak = planLineBreak(
      transaction.startState.update(wordEdit, { filter: false }).state,
    );
    return lineBreak
      ? [
          { ...wordEdit, userEvent: 'input', scrollIntoView: true },
          { ...lineBreak, sequential: true },
        ]
      : transaction;
  },
);
