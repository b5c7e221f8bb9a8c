import { syntaxTree } from '@codemirror/language';
import type { EditorState } from '@codemirror/state';
import type { TextRange } from '../markdown/syntaxContext';
import { decorateBlankLines } from './constructs/blankLine';
import { codeBlock } from './constructs/codeBlock';
import { emphasis } from './constructs/emphasis';
import { escape } from './constructs/escape';
import { footnote } from './constructs/footnote';
import { frontMatter } from './constructs/frontMatter';
import { heading } from './constructs/heading';
import { horizontalRule } from './constructs/horizontalRule';
import { html } from './constructs/html';
import { image } from './constructs/image';
import { inlineCode } from './constructs/inlineCode';
import { link } from './constructs/link';
import { list } from './constructs/list';
import { math } from './constructs/math';
import { quote } from './constructs/quote';
import { task } from './constructs/task';
import { wikiLink } from './constructs/wikiLink';
import { DecorationBuilder, type NodeDecorators } from './DecorationBuilder';

const decorators: NodeDecorators = {
  ...codeBlock,
  ...emphasis,
  ...escape,
  ...footnote,
  ...frontMatter,
  ...heading,
  ...horizontalRule,
  ...html,
  ...image,
  ...inlineCode,
  ...link,
  ...list,
  ...math,
  ...quote,
  ...task,
  ...wikiLink,
  Table: (node, builder) => builder.excludeLines(node),
};

/** Applies every construct to the whole lines from `from` to `to`. */
export function decorateLines(
  state: EditorState,
  { from, to }: TextRange,
): DecorationBuilder {
  const builder = new DecorationBuilder(state, { from, to });
  syntaxTree(state).iterate({
    from,
    to,
    enter: cursor => decorators[cursor.name]?.(cursor.node, builder),
  });
  decorateBlankLines(builder);
  return builder;
}
