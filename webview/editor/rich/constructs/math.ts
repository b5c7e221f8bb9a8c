import { Decoration } from '@codemirror/view';
import type { SyntaxNode } from '@lezer/common';
import { renderMath } from '../../../content/math';
import { findTouchingNode } from '../../markdown/syntaxContext';
import { BlockPreviewWidget } from '../BlockPreviewWidget';
import type { DecorationBuilder, NodeDecorators } from '../DecorationBuilder';
import { addRawBlock } from '../rawBlock';
import { RenderedWidget } from '../RenderedWidget';

const mathSource = Decoration.mark({
  class: 'cm-inlineCode',
  attributes: { spellcheck: 'false' },
});

/** Returns the TeX between the delimiters, without a quote's markers or a table's pipe escapes. */
function getSource(node: SyntaxNode, builder: DecorationBuilder): string {
  let source = '';
  for (
    let child = node.firstChild;
    child?.nextSibling;
    child = child.nextSibling
  ) {
    source += builder.state.sliceDoc(child.to, child.nextSibling.from);
  }
  return findTouchingNode(builder.state, node.from, ['Table'])
    ? source.replaceAll('\\|', '|')
    : source;
}

export const math: NodeDecorators = {
  BlockMath(node, builder) {
    addRawBlock(node, builder, 'Math');
    const source = getSource(node, builder);
    if (source.trim()) {
      const widget = new BlockPreviewWidget(
        source,
        builder.isRevealed(node),
        element => renderMath(element, source, true),
      );
      builder.addWidget(node.to, widget, 1);
    }
  },
  InlineMath(node, builder) {
    if (builder.isRevealed(node)) {
      builder.addDecoration(node, mathSource);
      for (const delimiter of node.getChildren('MathMark')) {
        builder.addSyntax(delimiter, node);
      }
      return;
    }
    const isDisplay = builder.getText(node).startsWith('$$');
    const marker = isDisplay ? '$$' : '$';
    const source = getSource(node, builder);
    const widget = new RenderedWidget(
      'cm-inlineMath',
      marker + source + marker,
      element => renderMath(element, source, isDisplay),
    );
    builder.addWidget(node.from, widget, 1);
    builder.addSyntax(node, node);
  },
};
