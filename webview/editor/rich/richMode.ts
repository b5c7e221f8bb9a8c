import type { Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { linkDefinitions } from '../links/linkDefinitions';
import { tableGrid } from '../table/tableGrid';
import { codeHighlighting } from './codeHighlighting';
import { decorateLines } from './decorateLines';
import { revealedOffset } from './revealedOffset';
import { tappedCaret } from './tappedCaret';
import { createDecorationPlugin } from './updatePolicy';

/** Decorations over the Markdown source. Nothing here changes the text without the user's input. */
export const richMode: Extension = [
  EditorView.editorAttributes.of({ class: 'cm-rich' }),
  revealedOffset,
  linkDefinitions,
  createDecorationPlugin(({ state, viewport }) =>
    decorateLines(state, viewport).buildSet(),
  ),
  tappedCaret,
  codeHighlighting,
  tableGrid,
];
