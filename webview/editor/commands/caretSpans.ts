import type { EditorState } from '@codemirror/state';
import {
  findAncestor,
  isInLiteralBlock,
  type TextRange,
} from '../markdown/syntaxContext';
import { INLINE_NODE_NAMES } from './inlineRanges';

const EMPHASIS_MARKERS = ['**', '*', '~~'];
const MARK_NODE_NAMES = ['EmphasisMark', 'StrikethroughMark'];
// All four styles, nested.
const MAX_MARKER_RUN_LENGTH = 6;

/** Returns the marker characters that directly follow `position`. */
export function getMarkerRun(state: EditorState, position: number): string {
  const text = state.sliceDoc(position, position + MAX_MARKER_RUN_LENGTH);
  return text.replace(/[^*~`].*/s, '');
}

function hasMarker(markerRun: string, marker: string): boolean {
  return markerRun.match(/\*\*|~~|./g)?.includes(marker) ?? false;
}

/** Returns the markers around the caret if they enclose no text yet. The parser does not see them as a span. */
export function findEmptySpan(state: EditorState): TextRange | null {
  const { head, empty } = state.selection.main;
  const markerRun = getMarkerRun(state, head);
  let length = 0;
  while (
    markerRun[length] === state.sliceDoc(head - length - 1, head - length)
  ) {
    length += 1;
  }
  const isEmptySpan =
    empty &&
    length > 0 &&
    !findAncestor(state, head, 0, [...MARK_NODE_NAMES, 'InlineCode']) &&
    !isInLiteralBlock(state);
  return isEmptySpan ? { from: head - length, to: head + length } : null;
}

export function isInEmptySpan(state: EditorState, marker: string): boolean {
  const span = findEmptySpan(state);
  return (
    span !== null &&
    hasMarker(state.sliceDoc(state.selection.main.head, span.to), marker)
  );
}

/** Returns whether a space was just typed before a closing marker, which suspends the span for the parser. */
export function isInSuspendedSpan(state: EditorState, marker: string): boolean {
  const { head } = state.selection.main;
  return (
    EMPHASIS_MARKERS.includes(marker) &&
    state.sliceDoc(head - 1, head) === ' ' &&
    hasMarker(getMarkerRun(state, head), marker) &&
    !findAncestor(state, head, 1, MARK_NODE_NAMES) &&
    state.sliceDoc(state.doc.lineAt(head).from, head).includes(marker)
  );
}

/** The range runs from the end of a span's text to the end of its closing `markers`. An empty span keeps no markers. */
interface SpanEnding extends TextRange {
  markers: string;
}

/** Returns null unless only closing markers lie between the caret and the end of a span. */
export function findSpanEnding(state: EditorState): SpanEnding | null {
  const { head, empty } = state.selection.main;
  if (!empty) {
    return null;
  }
  const emptySpan = findEmptySpan(state);
  if (emptySpan) {
    return { ...emptySpan, markers: '' };
  }
  if (EMPHASIS_MARKERS.some(marker => isInSuspendedSpan(state, marker))) {
    const lineFrom = state.doc.lineAt(head).from;
    const from = lineFrom + state.sliceDoc(lineFrom, head).trimEnd().length;
    const markers = getMarkerRun(state, head);
    return { from, to: head + markers.length, markers };
  }
  let to = head;
  let node = findAncestor(state, to, 0, INLINE_NODE_NAMES);
  while (node && /^[*_~`$)\]]+$/.test(state.sliceDoc(to, node.to))) {
    to = node.to;
    node = findAncestor(state, to, 0, INLINE_NODE_NAMES);
  }
  return to > head
    ? { from: head, to, markers: state.sliceDoc(head, to) }
    : null;
}
