import type { ChangeDesc, Extension } from '@codemirror/state';
import { ViewPlugin } from '@codemirror/view';
import type { TextCounts } from '../../../src/bridge/editorApi';
import { countGraphemes } from './countText';
import {
  countDocument,
  updateTotals,
  type DocumentTotals,
} from './documentTotals';

// Keeps counting, and the footer's render, out of each keystroke and out of the first paint.
const TYPING_INTERVAL_MS = 400;
const REPORT_DELAY_MS = 100;

export function createCountReporter(
  reportCounts: (counts: TextCounts) => void,
): Extension {
  return ViewPlugin.define(view => {
    let totals: DocumentTotals | null = null;
    let uncountedChanges: ChangeDesc = view.state.changes();
    let timer: number | undefined = window.setTimeout(
      countAndReport,
      REPORT_DELAY_MS,
    );

    function countAndReport(): void {
      const { state } = view;
      const { from, to } = state.selection.main;
      totals = totals
        ? updateTotals(totals, uncountedChanges, state.doc)
        : countDocument(state.doc);
      uncountedChanges = state.changes();
      timer = undefined;
      reportCounts({
        wordCount: totals.wordCount,
        characterCount: totals.characterCount,
        selectedCount: countGraphemes(state.sliceDoc(from, to)),
      });
    }

    return {
      update({ docChanged, selectionSet, changes }) {
        if (docChanged || selectionSet) {
          uncountedChanges = uncountedChanges.composeDesc(changes);
          timer ??= window.setTimeout(
            countAndReport,
            docChanged ? TYPING_INTERVAL_MS : REPORT_DELAY_MS,
          );
        }
      },
      destroy: () => window.clearTimeout(timer),
    };
  });
}
