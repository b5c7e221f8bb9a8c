import type { EditorState, TransactionSpec } from '@codemirror/state';
import {
  findAncestor,
  findEnclosingNode,
  isInLiteralBlock,
} from '../markdown/syntaxContext';
import {
  findSpanEnding,
  getMarkerRun,
  isInEmptySpan,
  isInSuspendedSpan,
} from './caretSpans';
import { planMarkerChanges } from './createCommand';
import {
  addMarkers,
  excludeEdgePunctuation,
  getContentRange,
  removeMarkers,
  type InlineStyle,
} from './inlineMarkers';
import { listLineSegments, listTargetRanges } from './inlineRanges';

export const BOLD: InlineStyle = { nodeName: 'StrongEmphasis', marker: '**' };
export const ITALIC: InlineStyle = { nodeName: 'Emphasis', marker: '*' };
export const STRIKETHROUGH: InlineStyle = {
  nodeName: 'Strikethrough',
  marker: '~~',
};
export const CODE: InlineStyle = { nodeName: 'InlineCode', marker: '`' };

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
    const inner = getMarkerRun(state, head).indexOf(marker);
    const outer = inner + marker.length;
    return {
      changes: [
        { from: head - outer, to: head - inner },
        { from: head + inner, to: head + outer },
      ],
    };
  }
  const ending = findSpanEnding(state);
  if (ending && isInSuspendedSpan(state, marker)) {
    return {
      changes: [
        { from: ending.from, insert: ending.markers },
        { from: head, to: ending.to },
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

export function planStyleToggle(
  state: EditorState,
  style: InlineStyle,
): TransactionSpec | null {
  const selection = state.selection.main;
  if (selection.empty) {
    return planStyleEnd(state, style) ?? planStyleStart(state, style);
  }
  const targets = listTargetRanges(state)
    .map(range =>
      style === CODE ? range : excludeEdgePunctuation(state, range),
    )
    .filter(({ from, to }) => from < to);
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
