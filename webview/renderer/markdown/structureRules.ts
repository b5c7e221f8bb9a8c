import type { MarkdownIt, StateBlock } from 'markdown-it';
import type { ParseEnvironment } from './ParseEnvironment';

/** Below markdown-it's `maxNesting`, past which it drops the text. */
const MAX_NESTING_LEVEL = 60;

function recordBoundary(state: StateBlock, line: number): boolean {
  const { boundaries }: ParseEnvironment = state.env;
  if (state.level === 0 && !state.afterReference) {
    boundaries?.push({
      line,
      offset: state.bMarks[line] ?? 0,
      tokenIndex: state.tokens.length,
      isUnclosed: false,
    });
  }
  return false;
}

function parseOvernestedLine(state: StateBlock, line: number): boolean {
  if (state.level < MAX_NESTING_LEVEL) {
    return false;
  }
  state.line = line + 1;
  state.push('paragraph_open', 'p', 1).map = [line, line + 1];
  Object.assign(state.push('inline', '', 0), {
    content: state.getLines(line, line + 1, 0, false).replace(/^[\s>]+/, ''),
    children: [],
  });
  state.push('paragraph_close', 'p', -1);
  return true;
}

export function addStructureRules(parser: MarkdownIt): void {
  parser.block.ruler.before('table', 'boundary', recordBoundary);
  parser.block.ruler.before('table', 'overnested_line', parseOvernestedLine);
}
