import type { Input, PartialParse } from '@lezer/common';
import type { BlockContext, MarkdownConfig } from '@lezer/markdown';

const LOOKAHEAD_LENGTH = 20_000;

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
