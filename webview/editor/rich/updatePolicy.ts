import { syntaxTree } from '@codemirror/language';
import type { Extension, Transaction } from '@codemirror/state';
import {
  ViewPlugin,
  type DecorationSet,
  type EditorView,
  type ViewUpdate,
} from '@codemirror/view';
import { getRevealedOffset, revealEffect } from './revealedOffset';

function isOutsideComposition(transaction: Transaction): boolean {
  return (
    transaction.docChanged && !transaction.isUserEvent('input.type.compose')
  );
}

/**
 * The one rule for all of rich mode's decorations, which cover the viewport only.
 * When it returns false, map the existing ranges through `update.changes`.
 */
export function shouldRebuildDecorations(update: ViewUpdate): boolean {
  const { view, state, startState, transactions } = update;
  if (update.viewportMoved) {
    return true;
  }
  // Replacing the DOM around an IME composition ends it or duplicates its text.
  if (view.composing && !transactions.some(isOutsideComposition)) {
    return false;
  }
  const tree = syntaxTree(state);
  // The parser ran out of time, and delivers the rest of the viewport in a later update.
  if (update.docChanged && tree.length < view.viewport.to) {
    return false;
  }
  return (
    tree !== syntaxTree(startState) ||
    getRevealedOffset(state) !== getRevealedOffset(startState) ||
    transactions.some(({ effects }) =>
      effects.some(effect => effect.is(revealEffect)),
    )
  );
}

/** Shows the result of `buildDecorations`, and keeps it current under `shouldRebuildDecorations`. */
export function createDecorationPlugin(
  buildDecorations: (view: EditorView) => DecorationSet,
): Extension {
  return ViewPlugin.define(
    view => ({
      decorations: buildDecorations(view),
      update(update) {
        this.decorations = shouldRebuildDecorations(update)
          ? buildDecorations(view)
          : this.decorations.map(update.changes);
      },
    }),
    { decorations: plugin => plugin.decorations },
  );
}
