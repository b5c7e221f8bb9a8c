import type {
  BlockContext,
  InlineContext,
  Line,
  MarkdownConfig,
} from '@lezer/markdown';

const BRACKET = '['.charCodeAt(0);
const REFERENCE = /\[\^[^\s[\]]+\]/y;
const DEFINITION_LABEL = /^\[\^[^\s[\]]+\]:/;
const CONTINUATION_INDENT = 4;

function parseReference(
  context: InlineContext,
  charCode: number,
  from: number,
): number {
  if (charCode !== BRACKET) {
    return -1;
  }
  REFERENCE.lastIndex = from - context.offset;
  if (!REFERENCE.test(context.text)) {
    return -1;
  }
  const to = context.offset + REFERENCE.lastIndex;
  return context.addElement(
    context.elt('FootnoteReference', from, to, [
      context.elt('LinkMark', from, from + 2),
      context.elt('LinkMark', to - 1, to),
    ]),
  );
}

function matchDefinitionLabel({ next, text, pos }: Line): string | undefined {
  return next === BRACKET
    ? DEFINITION_LABEL.exec(text.slice(pos))?.[0]
    : undefined;
}

function startDefinition(context: BlockContext, line: Line): false | null {
  const label = matchDefinitionLabel(line);
  if (!label) {
    return false;
  }
  const from = context.lineStart + line.pos;
  context.startComposite('FootnoteDefinition', line.pos);
  context.addElement(context.elt('FootnoteLabel', from, from + label.length));
  line.moveBase(line.skipSpace(line.pos + label.length));
  return null;
}

function continueDefinition(_context: BlockContext, line: Line): boolean {
  const contentIndent = line.baseIndent + CONTINUATION_INDENT;
  if (line.next >= 0 && line.indent < contentIndent) {
    return false;
  }
  line.moveBaseColumn(contentIndent);
  return true;
}

export const footnoteSyntax: MarkdownConfig = {
  defineNodes: [
    { name: 'FootnoteDefinition', block: true, composite: continueDefinition },
    'FootnoteLabel',
    'FootnoteReference',
  ],
  parseBlock: [
    {
      name: 'FootnoteDefinition',
      parse: startDefinition,
      endLeaf: (_context, line) => matchDefinitionLabel(line) !== undefined,
    },
  ],
  parseInline: [
    { name: 'FootnoteReference', before: 'Link', parse: parseReference },
  ],
};
