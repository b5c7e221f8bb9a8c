import { syntaxTree } from '@codemirror/language';
import {
  StateField,
  type EditorState,
  type Extension,
} from '@codemirror/state';
import { Decoration, EditorView, type DecorationSet } from '@codemirror/view';
import { findTable } from './tableModel';
import { ExitTableWidget } from './tableWidgets';

const exitWidget = Decoration.widget({
  widget: new ExitTableWidget(),
  block: true,
  side: 1,
});

function decorateDocumentEnd(state: EditorState): DecorationSet {
  const { doc } = state;
  if (syntaxTree(state).length < doc.length) {
    return Decoration.none;
  }
  const hasFinalNewline = doc.sliceString(doc.length - 1) === '\n';
  const table = findTable(state, doc.length - (hasFinalNewline ? 1 : 0));
  return Decoration.set(table ? exitWidget.range(table.to) : []);
}

/** Offers a way out of a table that ends the file. */
export const exitButton: Extension = StateField.define<DecorationSet>({
  create: decorateDocumentEnd,
  update: (_decorations, { state }) => decorateDocumentEnd(state),
  provide: field => EditorView.decorations.from(field),
});
