import type {
  ChangeSpec,
  EditorState,
  TransactionSpec,
} from '@codemirror/state';
import type { SyntaxNode } from '@lezer/common';
import type { TextChange } from '../../../src/text/textChange';
import {
  findAncestor,
  isProseLine,
  listSelectedLines,
} from '../markdown/syntaxContext';
import { planMarkerChanges } from './createCommand';
import {
  getIndentWidth,
  getListKind,
  getNextListMarker,
  getOuterQuote,
  isBlankLine,
  isNumbered,
  parseLinePrefix,
  type LinePrefix,
  type ListKind,
} from './linePrefix';
import { findPreviousSibling, listNestedLines } from './listStructure';

/** Returns the selected prose lines. A blank line counts only if it is the whole selection. */
function listTargetLines(state: EditorState): LinePrefix[] {
  const lines = listSelectedLines(state);
  return lines
    .filter(line => isProseLine(state, line))
    .map(parseLinePrefix)
    .filter(prefix => lines.length === 1 || !isBlankLine(prefix))
    .filter(prefix => findSetextHeading(state, prefix)?.to !== prefix.line.to);
}

/** An empty "- " item under a line of text parses as an underline, and does not count. */
function findSetextHeading(
  state: EditorState,
  { line }: LinePrefix,
): SyntaxNode | null {
  const node = findAncestor(state, line.to, -1, [
    'SetextHeading1',
    'SetextHeading2',
  ]);
  return node && !parseLinePrefix(state.doc.lineAt(node.to)).listMarker
    ? node
    : null;
}

/** Returns 0 for a line that is not a heading. */
export function getHeadingLevel(
  state: EditorState,
  prefix: LinePrefix,
): number {
  const setextHeading = findSetextHeading(state, prefix);
  return setextHeading
    ? Number(setextHeading.name.at(-1))
    : prefix.heading.trimEnd().length;
}

/** Deletes the underline that follows the line, or its closing "#" characters. */
function removeHeadingSuffix(
  state: EditorState,
  prefix: LinePrefix,
): ChangeSpec {
  const { line, heading, textFrom } = prefix;
  const setextHeading = findSetextHeading(state, prefix);
  if (setextHeading) {
    const isLastTextLine = state.doc.lineAt(line.to + 1).to >= setextHeading.to;
    return isLastTextLine ? { from: line.to, to: setextHeading.to } : [];
  }
  const index = state.sliceDoc(textFrom, line.to).search(/ #+ *$/);
  return heading && index >= 0 ? { from: textFrom + index, to: line.to } : [];
}

export function planHeadingToggle(
  state: EditorState,
  level: number,
): TransactionSpec | null {
  const prefixes = listTargetLines(state);
  const isActive = prefixes.every(
    prefix => getHeadingLevel(state, prefix) === level,
  );
  const insert = isActive ? '' : `${'#'.repeat(level)} `;
  return planMarkerChanges(
    state,
    prefixes.map(prefix => [
      { from: prefix.headingFrom, to: prefix.textFrom, insert },
      isActive || !prefix.heading ? removeHeadingSuffix(state, prefix) : [],
    ]),
  );
}

/** Indents the lines nested in `item` where `newMarker` is too wide for them to stay nested. */
function keepLinesNested(
  state: EditorState,
  item: LinePrefix,
  newMarker: string,
): TextChange[] {
  const lines = item.listMarker ? listNestedLines(state.doc, item) : [];
  const contentWidth = getIndentWidth(item) + newMarker.length + 1;
  const missingWidth = lines[0] ? contentWidth - getIndentWidth(lines[0]) : 0;
  const insert = ' '.repeat(Math.max(0, missingWidth));
  return lines.map(({ indentFrom, indent }) => {
    const from = indentFrom + indent.length;
    return { from, to: from, insert };
  });
}

/** Numbers each nesting level on its own, and continues from a numbered item above. */
function numberLines(state: EditorState, prefixes: LinePrefix[]): ChangeSpec {
  const markersByWidth: string[] = [];
  const changes = prefixes.flatMap((prefix, index) => {
    const width = getIndentWidth(prefix);
    const sibling = index === 0 && findPreviousSibling(state.doc, prefix);
    const previousMarker =
      sibling && isNumbered(sibling)
        ? sibling.listMarker
        : markersByWidth[width];
    const marker = previousMarker ? getNextListMarker(previousMarker) : '1.';
    markersByWidth.length = width;
    markersByWidth.push(marker);
    return [
      { from: prefix.listFrom, to: prefix.headingFrom, insert: `${marker} ` },
      ...keepLinesNested(state, prefix, marker),
    ];
  });
  // CodeMirror takes quadratic time for changes that are out of order.
  return changes.sort((first, second) => first.from - second.from);
}

function convertToBullet(prefix: LinePrefix): ChangeSpec {
  return prefix.listMarker && !isNumbered(prefix)
    ? { from: prefix.checkboxFrom, to: prefix.headingFrom }
    : { from: prefix.listFrom, to: prefix.headingFrom, insert: '- ' };
}

function convertToTask(prefix: LinePrefix): ChangeSpec {
  const insert = prefix.listMarker ? '[ ] ' : '- [ ] ';
  return prefix.checkbox ? [] : { from: prefix.checkboxFrom, insert };
}

export function planListToggle(
  state: EditorState,
  kind: ListKind,
): TransactionSpec | null {
  const prefixes = listTargetLines(state);
  if (prefixes.every(prefix => getListKind(prefix) === kind)) {
    return planMarkerChanges(
      state,
      prefixes.map(prefix => ({
        from: prefix.listFrom,
        to: prefix.headingFrom,
      })),
    );
  }
  return planMarkerChanges(
    state,
    kind === 'numbered'
      ? numberLines(state, prefixes)
      : prefixes.map(kind === 'task' ? convertToTask : convertToBullet),
  );
}

export function planQuoteToggle(state: EditorState): TransactionSpec | null {
  const prefixes = listSelectedLines(state).map(parseLinePrefix);
  const unquotedLines = prefixes.filter(({ quote }) => !quote);
  const isActive =
    unquotedLines.length < prefixes.length && unquotedLines.every(isBlankLine);
  return planMarkerChanges(
    state,
    isActive
      ? prefixes.map(({ line, quote, indentFrom }) => ({
          from: line.from + getOuterQuote(quote).length,
          to: indentFrom,
        }))
      : unquotedLines.map(({ line }) => ({ from: line.from, insert: '> ' })),
  );
}
