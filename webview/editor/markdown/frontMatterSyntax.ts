import type { BlockContext, Line, MarkdownConfig } from '@lezer/markdown';
import { readAhead } from './lookahead';

const FRONT_MATTER = /^---[ \t]*\n(?:[^\n]*\n)*?(?:---|\.\.\.)[ \t]*(?=\n|$)/;
const FENCE_LENGTH = 3;

export const frontMatterSyntax: MarkdownConfig = {
  defineNodes: [{ name: 'FrontMatter', block: true }, 'FrontMatterMark'],
  parseBlock: [
    {
      name: 'FrontMatter',
      before: 'HorizontalRule',
      parse(context: BlockContext, line: Line): boolean {
        const end =
          context.lineStart === 0 && line.text.startsWith('---')
            ? FRONT_MATTER.exec(readAhead(context, 0))?.[0].length
            : undefined;
        if (end === undefined) {
          return false;
        }
        while (context.lineStart + line.text.length < end) {
          context.nextLine();
        }
        const marks = [0, context.lineStart].map(from =>
          context.elt('FrontMatterMark', from, from + FENCE_LENGTH),
        );
        context.nextLine();
        context.addElement(context.elt('FrontMatter', 0, end, marks));
        return true;
      },
    },
  ],
};
