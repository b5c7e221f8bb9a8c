import { Decoration } from '@codemirror/view';
import type { NodeDecorators } from '../DecorationBuilder';

function createDecorator(className: string): NodeDecorators[string] {
  const mark = Decoration.mark({ class: className });
  return (node, builder) => {
    const { firstChild: opening, lastChild: closing } = node;
    if (opening && closing) {
      builder.addSyntax(opening, node);
      builder.addDecoration({ from: opening.to, to: closing.from }, mark);
      builder.addSyntax(closing, node);
    }
  };
}

export const emphasis: NodeDecorators = {
  Emphasis: createDecorator('cm-emphasis'),
  StrongEmphasis: createDecorator('cm-strong'),
  Strikethrough: createDecorator('cm-strikethrough'),
};
