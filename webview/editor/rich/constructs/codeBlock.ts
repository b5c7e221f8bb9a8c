import type { EditorState } from '@codemirror/state';
import type { SyntaxNode } from '@lezer/common';
import { renderDiagram } from '../../../content/diagram';
import { BlockPreviewWidget } from '../BlockPreviewWidget';
import type { DecorationBuilder, NodeDecorators } from '../DecorationBuilder';
import { addRawBlock } from '../rawBlock';

/** Returns the first word after the opening fence of a FencedCode node, in lower case. */
export function getCodeLanguage(state: EditorState, node: SyntaxNode): string {
  const info = node.getChild('CodeInfo');
  return info
    ? state.sliceDoc(info.from, info.to).replace(/\s.*/, '').toLowerCase()
    : '';
}

function addDiagram(node: SyntaxNode, builder: DecorationBuilder): void {
  addRawBlock(node, builder, 'Diagram');
  const source = node
    .getChildren('CodeText')
    .map(text => builder.getText(text))
    .join('');
  const isClosed = node.getChildren('CodeMark').length === 2;
  if (isClosed && source.trim()) {
    const widget = new BlockPreviewWidget(
      source,
      builder.isRevealed(node),
      element => renderDiagram(element, source),
    );
    builder.addWidget(node.to, widget, 1);
  }
}

export const codeBlock: NodeDecorators = {
  CodeBlock: (node, builder) => addRawBlock(node, builder, ''),
  FencedCode(node, builder) {
    const language = getCodeLanguage(builder.state, node);
    if (language === 'mermaid') {
      addDiagram(node, builder);
      return;
    }
    addRawBlock(node, builder, language);
    for (const { from } of node.getChildren('CodeMark')) {
      const fence = { from, to: builder.state.doc.lineAt(from).to };
      builder.getLines(fence)[0]?.addClass('cm-fence');
      builder.addSyntax(fence, node);
    }
  },
};
