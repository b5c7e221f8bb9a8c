import type { BlockContext, Line } from '@lezer/markdown';

/** Consumes the rest of `line` as an unformatted paragraph. Returns a block parser's "done". */
export function addTextLine(context: BlockContext, line: Line): true {
  const from = context.lineStart + line.pos;
  context.nextLine();
  context.addElement(context.elt('Paragraph', from, context.prevLineEnd()));
  return true;
}
