import {
  StateEffect,
  StateField,
  Transaction,
  type EditorState,
  type Extension,
} from '@codemirror/state';
import { ViewPlugin, type EditorView } from '@codemirror/view';
import { hasCurrentMatch } from '../find/findState';

// Longer than the interval of a double tap, whose second tap must hit the same text.
const REVEAL_DELAY_MS = 300;

export const revealEffect = StateEffect.define<number | null>();

/** A drag of a native selection handle is a "select" event that, unlike a key, does not scroll. */
export function isPointerSelection(transaction: Transaction): boolean {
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

/** Compensates for the next change in the height of the visible lines above `offset`. */
function keepLineInPosition(view: EditorView, offset: number): void {
  const firstVisibleOffset = view.lineBlockAtHeight(
    view.scrollDOM.scrollTop,
  ).from;
  const measureDistance = (): number =>
    view.lineBlockAt(offset).top - view.lineBlockAt(firstVisibleOffset).top;
  const oldDistance = measureDistance();
  view.requestMeasure({
    read: measureDistance,
    write: distance => {
      // Setting scrollTop stops momentum scrolling on iOS.
      if (Math.abs(distance - oldDistance) >= 1) {
        view.scrollDOM.scrollTop += distance - oldDistance;
      }
    },
  });
}

const delayedReveal = ViewPlugin.define(view => {
  const listeners = new AbortController();
  let timer: number | undefined;
  let isPointerDown = false;

  function revealCaret(): void {
    const { state, hasFocus } = view;
    const { head, empty } = state.selection.main;
    if (isPointerDown || (hasFocus && !empty) || hasCurrentMatch(state)) {
      return;
    }
    if (hasFocus && head !== getRevealedOffset(state)) {
      // Hiding the previous construct's markers can unwrap a line above the caret.
      keepLineInPosition(view, head);
    }
    view.dispatch({ effects: revealEffect.of(hasFocus ? head : null) });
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
