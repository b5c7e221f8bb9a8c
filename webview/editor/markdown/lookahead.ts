import {
  Parser,
  TreeFragment,
  type Input,
  type PartialParse,
} from '@lezer/common';
import type { BlockContext, MarkdownConfig } from '@lezer/markdown';

const LOOKAHEAD_LENGTH = 20_000;
const OPENING_DELIMITER = /^[ \t>*+\d.)-]*(?:\$\$|~~~~)/gm;

const inputs = new WeakMap<PartialParse, Input>();

/** Enables `readAhead`. Lezer itself lets a block parser see only the next line. */
export const lookahead: MarkdownConfig = {
  wrap: (context, input) => {
    inputs.set(context, input);
    return context;
  },
};

/** Returns up to `LOOKAHEAD_LENGTH` characters from `offset`, for a block that needs its closing delimiter. */
export function readAhead(context: BlockContext, offset: number): string {
  const input = inputs.get(context);
  return (
    input?.read(offset, Math.min(offset + LOOKAHEAD_LENGTH, input.length)) ?? ''
  );
}

/** Returns the start of the first line in `fragment` whose block the following edit may have closed. */
function findUnclosedBlock(
  { from, to, tree, offset }: TreeFragment,
  input: Input,
): number | null {
  const start = Math.max(from, to - LOOKAHEAD_LENGTH);
  const text = input.read(start, to);
  if (
    start === 0 &&
    text.startsWith('---') &&
    tree.resolve(offset, 1).name === 'HorizontalRule'
  ) {
    return 0;
  }
  for (const match of text.matchAll(OPENING_DELIMITER)) {
    const lineFrom = start + match.index;
    if (
      tree.resolve(lineFrom + match[0].length + offset, -1).name === 'Paragraph'
    ) {
      return lineFrom;
    }
  }
  return null;
}

function truncateFragment(fragment: TreeFragment, input: Input): TreeFragment {
  const { from, tree, offset, openStart, openEnd } = fragment;
  const to = openEnd ? findUnclosedBlock(fragment, input) : null;
  return to === null
    ? fragment
    : new TreeFragment(from, to, tree, offset, openStart, openEnd);
}

/** Reparses unclosed blocks above an edit. Lezer would reuse their nodes, which depend on `readAhead`. */
export class LookaheadParser extends Parser {
  constructor(private readonly parser: Parser) {
    super();
  }

  createParse(
    input: Input,
    fragments: readonly TreeFragment[],
    ranges: readonly { from: number; to: number }[],
  ): PartialParse {
    return this.parser.createParse(
      input,
      fragments.map(fragment => truncateFragment(fragment, input)),
      ranges,
    );
  }
}
