import { EditorState, type Extension } from '@codemirror/state';
import { decorateLines } from './decorateLines';
import { hiddenSyntax } from './DecorationBuilder';
import { isPointerSelection } from './revealedOffset';

function adjustCaret(state: EditorState, caret: number): number {
  const sourceLine = state.doc.lineAt(caret);
  const builder = decorateLines(state, sourceLine);
  const [line] = builder.getLines(sourceLine);
  if (!line) {
    return caret;
  }
  let hiddenTo = caret;
  for (
    const range = builder.buildSet().iter(caret);
    range.value;
    range.next()
  ) {
    if (range.value === hiddenSyntax && range.from <= hiddenTo) {
      hiddenTo = Math.max(hiddenTo, range.to);
    }
  }
  return hiddenTo === sourceLine.to
    ? hiddenTo
    : Math.max(caret, line.contentFrom);
}

/**
 * Both sides of hidden syntax are one point on screen. A tap there goes after a line's
 * closing markers and after its list or quote marker, where typing breaks neither.
 */
export const tappedCaret: Extension = EditorState.transactionFilter.of(
  transaction => {
    const { head, empty } = transaction.newSelection.main;
    if (!empty || !isPointerSelection(transaction)) {
      return transaction;
    }
    const anchor = adjustCaret(transaction.startState, head);
    return anchor === head
      ? transaction
      : [transaction, { selection: { anchor } }];
  },
);
