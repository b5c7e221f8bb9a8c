import type { MarkdownIt, StateBlock } from 'markdown-it';
import { countLineBreaks } from '../../shared/lines';
import { markUnclosed, type ParseEnvironment } from './ParseEnvironment';

const OPENING_FENCE = /^---[ \t]*\n/;
const CLOSING_FENCE = /\n(?:---|\.\.\.)[ \t]*(?=\n|$)/;

function parseFrontMatter(state: StateBlock, line: number): boolean {
  const { allowsFrontMatter }: ParseEnvironment = state.env;
  if (!allowsFrontMatter || line > 0 || !OPENING_FENCE.test(state.src)) {
    return false;
  }
  const end = state.src.search(CLOSING_FENCE);
  if (end < 0) {
    markUnclosed(state.env);
    return false;
  }
  state.line = countLineBreaks(state.src.slice(0, end)) + 2;
  const token = state.push('front_matter', 'div', 0);
  token.map = [0, state.line];
  token.content = state.getLines(1, state.line - 1, 0, false);
  token.attrSet('class', 'front-matter');
  return true;
}

export function addFrontMatterRules(parser: MarkdownIt): void {
  parser.block.ruler.before('table', 'front_matter', parseFrontMatter);
}
