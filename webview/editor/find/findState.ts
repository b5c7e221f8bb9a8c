import { StateEffect, StateField, type EditorState } from '@codemirror/state';
import type { FindStatus } from '../../../src/bridge/findApi';
import type { MatchIndex } from './MatchIndex';

export const setMatchIndex = StateEffect.define<MatchIndex | null>();

/** Null while the find bar is closed. */
export const matchIndexField = StateField.define<MatchIndex | null>({
  create: () => null,
  update: (index, { effects }) =>
    effects.reduce(
      (value, effect) => (effect.is(setMatchIndex) ? effect.value : value),
      index,
    ),
});

export function getMatchIndex(state: EditorState): MatchIndex | null {
  return state.field(matchIndexField, false) ?? null;
}

/** Returns whether the find bar is open and the selection is exactly one of its matches. */
export function hasCurrentMatch(state: EditorState): boolean {
  const { from, to } = state.selection.main;
  const match = getMatchIndex(state)?.listMatches(state.doc, from, from + 1)[0];
  return match?.from === from && match.to === to;
}

/** Numbers the selected match, or else the next one after the caret. */
export function getFindStatus(state: EditorState): FindStatus {
  const { doc, selection } = state;
  const index = getMatchIndex(state);
  const matchCount = index?.countMatches(doc) ?? 0;
  if (!index || matchCount === 0) {
    return { matchNumber: 0, matchCount: 0 };
  }
  const previousCount = index.countMatchesBefore(doc, selection.main.from);
  return { matchNumber: (previousCount % matchCount) + 1, matchCount };
}
