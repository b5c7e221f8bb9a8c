import { Prec, RangeSetBuilder, type Extension } from '@codemirror/state';
import {
  Decoration,
  EditorView,
  keymap,
  ViewPlugin,
  type DecorationSet,
  type ViewUpdate,
} from '@codemirror/view';
import type { Remote } from '../../../src/bridge/createBridge';
import type { FindHostApi } from '../../../src/bridge/findApi';
import { createStateReporter } from '../commands/stateReporter';
import { getFindStatus, getMatchIndex, matchIndexField } from './findState';

const matchMark = Decoration.mark({ class: 'cm-findMatch' });
const currentMatchMark = Decoration.mark({
  class: 'cm-findMatch cm-findMatch-current',
});

function markVisibleMatches({
  state,
  visibleRanges,
}: EditorView): DecorationSet {
  const index = getMatchIndex(state);
  if (!index) {
    return Decoration.none;
  }
  const selection = state.selection.main;
  const builder = new RangeSetBuilder<Decoration>();
  for (const range of visibleRanges) {
    const matches = index.listMatches(state.doc, range.from, range.to);
    for (const { from, to } of matches) {
      const isCurrent = from === selection.from && to === selection.to;
      builder.add(from, to, isCurrent ? currentMatchMark : matchMark);
    }
  }
  return builder.finish();
}

const matchHighlighter = ViewPlugin.define(
  view => ({
    decorations: markVisibleMatches(view),
    update({ changes }: ViewUpdate) {
      // A new mark around the text in composition would interrupt the input method.
      this.decorations = view.composing
        ? this.decorations.map(changes)
        : markVisibleMatches(view);
    },
  }),
  { decorations: plugin => plugin.decorations },
);

const matchTheme = EditorView.theme({
  '.cm-findMatch': {
    borderRadius: '3px',
    backgroundColor: 'var(--warningContainer)',
    color: 'var(--onWarningContainer)',
  },
  '.cm-findMatch-current': {
    boxShadow: '0 0 0 1px var(--warningContainer), 0 0 0 3px var(--primary)',
  },
});

export function createFindExtension(
  app: Pick<Remote<FindHostApi>, 'notify'>,
): Extension {
  function closeFindBar({ state }: EditorView): boolean {
    const isOpen = getMatchIndex(state) !== null;
    if (isOpen) {
      app.notify('closeFindBar');
    }
    return isOpen;
  }

  return [
    matchIndexField,
    // The highest precedence makes the innermost element, whose color wins.
    Prec.highest(matchHighlighter),
    matchTheme,
    Prec.high(keymap.of([{ key: 'Escape', run: closeFindBar }])),
    createStateReporter(getFindStatus, status =>
      app.notify('reportFindStatus', status),
    ),
  ];
}
