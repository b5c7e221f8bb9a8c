export interface InlineMath {
  /** The TeX between the delimiters. */
  source: string;
  isDisplay: boolean;
  /** The offset after the closing delimiter. */
  end: number;
}

const DISPLAY_MATH = /\$\$((?:\\[^]|[^\\$`]|\$(?!\$))+)\$\$/y;
// GitHub's form, $`x`$.
const BACKTICK_MATH = /\$`([^`]+)`\$/y;
const INLINE_MATH = /(?<![\d$])\$(?!\s)((?:\\[^]|[^\\$`])+)(?<!\s)\$(?!\d)/y;
// The second dollar sign of "$HOME/$USER" starts a name, but that of "$n$th" ends a formula.
const VARIABLE_START = /^[/:,;=.([{"'-]\$[a-z_{(]/i;

/**
 * Matches a formula whose opening dollar sign is at `start`. Prices stay text:
 * `$…$` has no space just inside its delimiters and no digit just outside them.
 */
export function matchInlineMath(
  text: string,
  start: number,
): InlineMath | null {
  for (const pattern of [DISPLAY_MATH, BACKTICK_MATH, INLINE_MATH]) {
    pattern.lastIndex = start;
    const source = pattern.exec(text)?.[1];
    const end = pattern.lastIndex;
    if (source?.trim()) {
      return pattern === INLINE_MATH &&
        VARIABLE_START.test(text.slice(end - 2, end + 1))
        ? null
        : { source, isDisplay: pattern === DISPLAY_MATH, end };
    }
  }
  return null;
}
