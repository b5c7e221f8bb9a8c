import type { SyntaxNode } from '@lezer/common';
import { visibleSyntax, type DecorationBuilder } from './DecorationBuilder';

const DELIMITER_NODES = ['CodeMark', 'CodeInfo', 'MathMark', 'FrontMatterMark'];

/** Shows the source of `node` in a monospaced box, with `label` in its corner. */
export function addRawBlock(
  node: SyntaxNode,
  builder: DecorationBuilder,
  label: string,
): void {
  for (const line of builder.getLines(node)) {
    line.addBlockClass('cm-raw', node);
    line.label = label;
    line.hasSpellcheck = false;
  }
  for (const delimiter of DELIMITER_NODES.flatMap(name =>
    node.getChildren(name),
  )) {
    builder.addDecoration(delimiter, visibleSyntax);
  }
}
