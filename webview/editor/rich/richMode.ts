import { syntaxTree } from '@codemirror/language';
import type { Extension } from '@codemirror/state';
import { EditorView, type DecorationSet } from '@codemirror/view';
import { linkDefinitions } from '../links/linkDefinitions';
import { tableGrid } from '../table/tableGrid';
import { codeHighlighting } from './codeHighlighting';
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
import { revealedOffset } from './revealedOffset';
import { createDecorationPlugin } from './updatePolicy';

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

function decorateViewport({ state, viewport }: EditorView): DecorationSet {
  const builder = new DecorationBuilder(state, viewport);
  syntaxTree(state).iterate({
    ...viewport,
    enter: cursor => decorators[cursor.name]?.(cursor.node, builder),
  });
  decorateBlankLines(builder);
  return builder.buildSet();
}

/** Decorations over the Markdown source. Nothing here changes the text without the user's input. */
export const richMode: Extension = [
  EditorView.editorAttributes.of({ class: 'cm-rich' }),
  revealedOffset,
  linkDefinitions,
  createDecorationPlugin(decorateViewport),
  codeHighlighting,
  tableGrid,
];
