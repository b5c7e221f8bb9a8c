import { Decoration } from '@codemirror/view';
import {
  hiddenSyntax,
  visibleSyntax,
  type NodeDecorators,
} from '../DecorationBuilder';
import { TextWidget } from '../TextWidget';

/** In rem. */
const QUOTE_INDENT = 1.0625;
const QUOTE_PREFIX = /^[ \t]*> ?/;
const ALERT = /^(> ?)\[!(note|tip|important|warning|caution)\]\s*$/i;

export const quote: NodeDecorators = {
  Blockquote(node, builder) {
    const firstLine = {
      from: node.from,
      to: builder.state.doc.lineAt(node.from).to,
    };
    const [, alertPrefix = '', alertType] =
      ALERT.exec(builder.getText(firstLine).toLowerCase()) ?? [];

    for (const line of builder.getLines(node)) {
      const length = QUOTE_PREFIX.exec(line.content)?.[0].length ?? 0;
      const { contentFrom: from } = line;
      const isRevealed = builder.isRevealed({ from, to: from + length - 1 });
      line.addClass('cm-quote');
      if (alertType) {
        line.addBlockClass('cm-alert', node);
        line.addClass(`cm-alert-${alertType}`);
      }
      line.addQuoteRule();
      line.addIndent(QUOTE_INDENT);
      line.consumePrefix(length, isRevealed ? visibleSyntax : hiddenSyntax);
    }

    if (alertType && !builder.isRevealed(firstLine)) {
      builder.addDecoration(
        { from: node.from + alertPrefix.length, to: firstLine.to },
        Decoration.replace({
          widget: new TextWidget('cm-alertTitle', alertType),
        }),
      );
    }
  },
};
