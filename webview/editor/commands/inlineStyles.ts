import type { EditorState, TransactionSpec } from '@codemirror/state';
import { planMarkerChanges } from './createCommand';
import {
  addMarkers,
  getContentRange,
  removeMarkers,
  type InlineStyle,
} from './inlineMarkers';
import { listLineSegments, listTargetRanges } from './inlineRanges';
import {
  findAncestor,
  findEnclosingNode,
  findLiteralBlock,
} from './syntaxContext';

export const BOLD: InlineStyle = { nodeName: 'StrongEmphasis', marker: '**' };
export const ITALIC: InlineStyle = { nodeName: 'Emphasis', marker: '*' };
export const STRIKETHROUGH: InlineStyle = {
  nodeName: 'Strikethrough',
  marker: '~~',
};
export const CODE: InlineStyle = { nodeName: 'InlineCode', marker: '`' };

const MARK_NODE_NAMES = ['EmphasisMark', 'StrikethroughMark'];
// All four styles, nested.
const MAX_MARKER_RUN_LENGTH = 6;

/** Returns the marker characters that directly follow `position`. */
function getMarkerRun(state: EditorState, position: number): string {
  const text = state.sliceDoc(position, position + MAX_MARKER_RUN_LENGTH);
  return text.replace(/[^*~`].*/s, '');
}

function hasMarker(markerRun: string, marker: string): boolean {
  return markerRun.match(/\*\*|~~|./g)?.includes(marker) ?? false;
}

/** Returns whether the caret is between markers with no text yet, which the parser does not see as a span. */
function isInEmptySpan(state: EditorState, marker: string): boolean {
  const { head } = state.selection.main;
  const markerRun = getMarkerRun(state, head);
  let length = 0;
  while (
    markerRun[length] === state.sliceDoc(head - length - 1, head - length)
  ) {
    length += 1;
  }
  return (
    hasMarker(markerRun.slice(0, length), marker) &&
    !findAncestor(state, head, 0, MARK_NODE_NAMES)
  );
}

/** Returns whether a space was just typed before a closing marker, which suspends the span for the parser. */
function isInSuspendedSpan(state: EditorState, marker: string): boolean {
  const { head } = state.selection.main;
  return (
    marker !== CODE.marker &&
    state.sliceDoc(head - 1, head) === ' ' &&
    hasMarker(getMarkerRun(state, head), marker) &&
    !findAncestor(state, head, 1, MARK_NODE_NAMES) &&
    state.sliceDoc(state.doc.lineAt(head).from, head).includes(marker)
  );
}

export function isStyleActive(
  state: EditorState,
  { nodeName, marker }: InlineStyle,
): boolean {
  const selection = state.selection.main;
  if (selection.empty) {
    return (
      findEnclosingNode(state, selection, [nodeName]) !== null ||
      isInEmptySpan(state, marker) ||
      isInSuspendedSpan(state, marker)
    );
  }
  const [segment] = listLineSegments(state, state.doc.lineAt(selection.from));
  return Boolean(segment && findEnclosingNode(state, segment, [nodeName]));
}

/** Ends the style at the caret. Returns null if the style is not active there. */
function planStyleEnd(
  state: EditorState,
  { nodeName, marker }: InlineStyle,
): TransactionSpec | null {
  const { head } = state.selection.main;
  if (isInEmptySpan(state, marker)) {
    return {
      changes: { from: head - marker.length, to: head + marker.length },
    };
  }
  if (isInSuspendedSpan(state, marker)) {
    const lineFrom = state.doc.lineAt(head).from;
    const textEnd = lineFrom + state.sliceDoc(lineFrom, head).trimEnd().length;
    const markerRun = getMarkerRun(state, head);
    return {
      changes: [
        { from: textEnd, insert: markerRun },
        { from: head, to: head + markerRun.length },
      ],
    };
  }
  const node = findAncestor(state, head, 0, [nodeName]);
  if (!node) {
    return null;
  }
  // At the end of a span the user has finished typing it, and its text keeps the style.
  return /^[*_~`]*$/.test(state.sliceDoc(head, getContentRange(node).to))
    ? { selection: { anchor: node.to } }
    : planMarkerChanges(state, removeMarkers(state, node, node));
}

function planStyleStart(
  state: EditorState,
  style: InlineStyle,
): TransactionSpec | null {
  const { head } = state.selection.main;
  if (isInLiteralBlock(state)) {
    return null;
  }
  const [word] = listTargetRanges(state);
  return word
    ? planMarkerChanges(state, addMarkers(state, word, style))
    : {
        changes: { from: head, insert: style.marker.repeat(2) },
        selection: { anchor: head + style.marker.length },
      };
}

/** Alone on a line, the empty spans "****" and "~~~~" parse as a rule and a code fence. They do not count. */
export function isInLiteralBlock(state: EditorState): boolean {
  const { from, to } = state.selection.main;
  const block = findLiteralBlock(state, state.doc.lineAt(from));
  return (
    block !== null &&
    block.to >= to &&
    ![BOLD, STRIKETHROUGH].some(({ marker }) => isInEmptySpan(state, marker))
  );
}

export function planStyleToggle(
  state: EditorState,
  style: InlineStyle,
): TransactionSpec | null {
  const selection = state.selection.main;
  if (selection.empty) {
    return planStyleEnd(state, style) ?? planStyleStart(state, style);
  }
  const targets = listTargetRanges(state);
  const nodes = targets.map(target =>
    findEnclosingNode(state, target, [style.nodeName]),
  );
  if (!nodes.every(node => node !== null)) {
    const unstyledTargets = targets.filter((_target, index) => !nodes[index]);
    return planMarkerChanges(
      state,
      unstyledTargets.map(target => addMarkers(state, target, style)),
    );
  }
  const distinctNodes = nodes.filter(
    (node, index) => node.from !== nodes[index - 1]?.from,
  );
  return planMarkerChanges(
    state,
    distinctNodes.map(node => removeMarkers(state, selection, node)),
  );
}
