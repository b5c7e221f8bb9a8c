import type { Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { linkDefinitions } from '../links/linkDefinitions';
import { tableGrid } from '../table/tableGrid';
import { codeHighlighting } from './codeHighlighting';
import { decorateLines } from './decorateLines';
import { revealedOffset } from './revealedOffset';
import { tappedCaret } from './tappedCaret';
import { createDecorationPlugin } from './updatePolicy';

/**
 * Hidden URLs make lines much shorter than CodeMirror estimates. After a jump it can run out of
 * measuring passes for the frame, with the viewport unfilled and the scroll target unapplied.
 */
const continuedMeasuring = EditorView.updateListener.of(
  ({ view, viewportMoved }) => {
    if (viewportMoved) {
      view.requestMeasure();
    }
  },
);

/** Decorations over the Markdown source. Nothing here changes the text without the user's input. */
export const richMode: Extension = [
  EditorView.editorAttributes.of({ class: 'cm-rich' }),
  revealedOffset,
  linkDefinitions,
  createDecorationPlugin(({ state, viewport }) =>
    decorateLines(state, viewport).buildSet(),
  ),
  continuedMeasuring,
  tappedCaret,
  codeHighlighting,
  tableGrid,
];
