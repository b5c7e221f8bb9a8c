import type {
  BlockContext,
  InlineContext,
  Line,
  MarkdownConfig,
} from '@lezer/markdown';
import { matchInlineMath } from '../../content/mathSyntax';
import { readAhead } from './lookahead';

const DOLLAR = '$'.charCodeAt(0);

/** Returns the offset after the closing `$$` if `line` opens a math block. */
function findBlockEnd(context: BlockContext, line: Line): number | null {
  if (
    !line.text.startsWith('$$', line.pos) ||
    /\$\$\s*\S/.test(line.text.slice(line.pos + 2))
  ) {
    return null;
  }
  const sourceFrom = context.lineStart + line.pos + 2;
  const index = readAhead(context, sourceFrom).search(/\$\$[ \t]*$/m);
  return index < 0 ? null : sourceFrom + index + 2;
}

function parseBlockMath(context: BlockContext, line: Line): boolean {
  const end = findBlockEnd(context, line);
  if (end === null) {
    return false;
  }
  const from = context.lineStart + line.pos;
  const containerIndent = line.baseIndent;
  const children = [context.elt('MathMark', from, from + 2)];
  while (
    context.nextLine() &&
    context.lineStart < end &&
    (line.next < 0 || line.indent >= containerIndent)
  ) {
    children.push(...line.markers);
  }
  const to = context.prevLineEnd();
  if (to >= end) {
    children.push(context.elt('MathMark', end - 2, end));
  }
  context.addElement(context.elt('BlockMath', from, to, children));
  return true;
}

function parseInlineMath(
  context: InlineContext,
  charCode: number,
  from: number,
): number {
  if (charCode !== DOLLAR) {
    return -1;
  }
  const math = matchInlineMath(context.text, from - context.offset);
  if (!math) {
    return -1;
  }
  const to = context.offset + math.end;
  const markLength = (to - from - math.source.length) / 2;
  return context.addElement(
    context.elt('InlineMath', from, to, [
      context.elt('MathMark', from, from + markLength),
      context.elt('MathMark', to - markLength, to),
    ]),
  );
}

export const mathSyntax: MarkdownConfig = {
  defineNodes: [{ name: 'BlockMath', block: true }, 'InlineMath', 'MathMark'],
  parseBlock: [
    {
      name: 'BlockMath',
      parse: parseBlockMath,
      endLeaf: (context, line) => findBlockEnd(context, line) !== null,
    },
  ],
  parseInline: [{ name: 'InlineMath', parse: parseInlineMath }],
};
