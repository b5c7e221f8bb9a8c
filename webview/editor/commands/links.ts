import { EditorState, type TransactionSpec } from '@codemirror/state';
import type { SyntaxNode } from '@lezer/common';
import {
  findEnclosingNode,
  isInLiteralBlock,
  listTouchingNodes,
} from '../markdown/syntaxContext';
import { planMarkerChanges } from './createCommand';
import {
  ATOMIC_NODE_NAMES,
  expandOverNodes,
  listTargetRanges,
} from './inlineRanges';
import { getSingleChange } from './singleChange';

const URL_PATTERN = /^(?:https?:\/\/|mailto:)[^\s<>]+$/i;

/** Escapes what would end the link or a table cell early. */
function formatDestination(url: string): string {
  const hasUnpairedParenthesis = /[()]/.test(url.replace(/\([^()]*\)/g, ''));
  const destination = url.replace(/\\?\|/g, '%7C');
  return hasUnpairedParenthesis ? `<${destination}>` : destination;
}

/** Ignores bracketed text without a destination, which the parser also calls a link. */
export function findSelectedLink(state: EditorState): SyntaxNode | null {
  const link = findEnclosingNode(state, state.selection.main, ['Link']);
  return link?.getChildren('LinkMark')[1]?.to === link?.to ? null : link;
}

/** Unlinks a link's text, or makes a link with the caret in the part that is still to be typed. */
export function planLinkToggle(state: EditorState): TransactionSpec | null {
  const link = findSelectedLink(state);
  const labelEnd = link?.getChildren('LinkMark')[1]?.from;
  if (link && labelEnd !== undefined) {
    return planMarkerChanges(state, [
      { from: link.from, to: link.from + 1 },
      { from: labelEnd, to: link.to },
    ]);
  }
  if (isInLiteralBlock(state)) {
    return null;
  }

  const [target] = listTargetRanges(state);
  if (!target) {
    const { head } = state.selection.main;
    return {
      changes: { from: head, insert: '[]()' },
      selection: { anchor: head + 1 },
    };
  }
  const { from, to } = expandOverNodes(state, target);
  const text = state.sliceDoc(from, to);
  return URL_PATTERN.test(text)
    ? {
        changes: { from, to, insert: `[](${formatDestination(text)})` },
        selection: { anchor: from + 1 },
      }
    : {
        changes: [
          { from, insert: '[' },
          { from: to, insert: ']()' },
        ],
        selection: { anchor: to + '[]('.length },
      };
}

/** Returns null unless the selection is prose on one line, with no link in it. */
function planPastedLink(
  state: EditorState,
  url: string,
): TransactionSpec | null {
  const [target, secondTarget] = listTargetRanges(state);
  if (
    !target ||
    secondTarget ||
    findEnclosingNode(state, target, ATOMIC_NODE_NAMES) ||
    listTouchingNodes(state, target, ['Link', 'URL', 'WikiLink']).some(
      node => node.from < target.to && node.to > target.from,
    )
  ) {
    return null;
  }
  const { from, to } = expandOverNodes(state, target);
  const changes = state.changes([
    { from, insert: '[' },
    { from: to, insert: `](${formatDestination(url)})` },
  ]);
  return {
    changes,
    selection: { anchor: changes.mapPos(to, 1) },
    userEvent: 'input.paste',
    scrollIntoView: true,
  };
}

/** Makes a link of a URL that is pasted over text. An Android keyboard's clipboard types the URL, with no paste event. */
export const urlPasteFilter = EditorState.transactionFilter.of(transaction => {
  const state = transaction.startState;
  if (
    state.selection.main.empty ||
    !(
      transaction.isUserEvent('input.paste') ||
      transaction.isUserEvent('input.type')
    )
  ) {
    return transaction;
  }
  const text = getSingleChange(transaction)?.insert.trim() ?? '';
  return (URL_PATTERN.test(text) && planPastedLink(state, text)) || transaction;
});
