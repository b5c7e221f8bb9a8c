import { tex } from '@mdit/plugin-tex';
import type { MarkdownIt, StateBlock, StateInline } from 'markdown-it';
import { matchInlineMath } from '../../content/mathSyntax';
import { convertToEmbed } from './embedRules';
import { markUnclosed } from './ParseEnvironment';

function parseInlineMath(state: StateInline, isSilent: boolean): boolean {
  const match =
    state.src[state.pos] === '$' && matchInlineMath(state.src, state.pos);
  if (!match || match.end > state.posMax) {
    return false;
  }
  const { source, isDisplay, end } = match;
  if (!isSilent) {
    convertToEmbed(state.push('embed', '', 0), {
      type: 'math',
      source,
      isDisplay,
    });
  }
  state.pos = end;
  return true;
}

/** Runs only on the lines that the plugin's block rule has rejected. */
function recordUnclosedMath(state: StateBlock, line: number): boolean {
  const start = (state.bMarks[line] ?? 0) + (state.tShift[line] ?? 0);
  if (
    state.src.startsWith('$$', start) &&
    !state.src.slice(start + 2, state.eMarks[line]).includes('$$')
  ) {
    markUnclosed(state.env);
  }
  return false;
}

export function addMathRules(parser: MarkdownIt): void {
  // The plugin's tokens become embeds before rendering, so `render` is never called.
  parser.use(tex, { render: () => '' });
  parser.inline.ruler.at('math_inline_dollar', parseInlineMath);
  parser.block.ruler.after(
    'math_block_dollar',
    'unclosed_math',
    recordUnclosedMath,
    { alt: ['paragraph', 'reference', 'blockquote', 'list'] },
  );
}
