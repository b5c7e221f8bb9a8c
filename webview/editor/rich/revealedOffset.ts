import {
  StateEffect,
  StateField,
  Transaction,
  type EditorState,
  type Extension,
} from '@codemirror/state';
import { ViewPlugin } from '@codemirror/view';

// Longer than the interval of a double tap, whose second tap must hit the same text.
const REVEAL_DELAY_MS = 300;

export const revealEffect = StateEffect.define<number | null>();

/** A drag of a native selection handle is a "select" event that, unlike a key, does not scroll. */
function isPointerSelection(transaction: Transaction): boolean {
  const userEvent = transaction.annotation(Transaction.userEvent);
  return (
    userEvent === 'select.pointer' ||
    (userEvent === 'select' && !transaction.scrollIntoView)
  );
}

const revealedOffsetField = StateField.define<number | null>({
  create: () => null,
  update(offset, transaction) {
    for (const effect of transaction.effects) {
      if (effect.is(revealEffect)) {
        return effect.value;
      }
    }
    if (transaction.selection && !isPointerSelection(transaction)) {
      return transaction.selection.main.head;
    }
    return offset === null ? null : transaction.changes.mapPos(offset);
  },
});

const delayedReveal = ViewPlugin.define(view => {
  const listeners = new AbortController();
  let timer: number | undefined;
  let isPointerDown = false;

  function revealCaret(): void {
    const { head, empty } = view.state.selection.main;
    if (isPointerDown || (view.hasFocus && !empty)) {
      return;
    }
    const oldTop = view.lineBlockAt(head).top + view.documentTop;
    view.dispatch({ effects: revealEffect.of(view.hasFocus ? head : null) });
    // Hiding the previous construct's markers can unwrap a line above the caret.
    view.requestMeasure({
      read: () => view.lineBlockAt(head).top + view.documentTop - oldTop,
      write: shift => {
        view.scrollDOM.scrollTop += shift;
      },
    });
  }

  function scheduleReveal(): void {
    window.clearTimeout(timer);
    timer = window.setTimeout(revealCaret, REVEAL_DELAY_MS);
  }

  function trackPointer({ type }: Event): void {
    isPointerDown = type === 'pointerdown';
    scheduleReveal();
  }

  const { signal } = listeners;
  for (const type of ['pointerdown', 'pointerup', 'pointercancel']) {
    window.addEventListener(type, trackPointer, { signal });
  }
  for (const type of ['focus', 'blur', 'compositionend']) {
    view.contentDOM.addEventListener(type, scheduleReveal, { signal });
  }

  return {
    update({ transactions }) {
      if (transactions.some(isPointerSelection)) {
        scheduleReveal();
      }
    },
    destroy() {
      window.clearTimeout(timer);
      listeners.abort();
    },
  };
});

/**
 * Returns the offset whose constructs show their markers, or null. It follows the caret at once
 * for keys and commands, and only after a gesture has ended for a finger or a mouse.
 */
export function getRevealedOffset(state: EditorState): number | null {
  return state.field(revealedOffsetField, false) ?? null;
}

export const revealedOffset: Extension = [revealedOffsetField, delayedReveal];
