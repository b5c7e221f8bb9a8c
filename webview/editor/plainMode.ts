import type { Extension, Range } from '@codemirror/state';
import { syntaxTree } from '@codemirror/language';
import {
  Decoration,
  type DecorationSet,
  type EditorView,
} from '@codemirror/view';
import { createDecorationPlugin } from './rich/updatePolicy';

const nodeNamesByClass = {
  'cm-plainHeading': [
    ...[1, 2, 3, 4, 5, 6].map(level => `ATXHeading${level}`),
    'SetextHeading1',
    'SetextHeading2',
  ],
  'cm-strong': ['StrongEmphasis'],
  'cm-emphasis': ['Emphasis'],
  'cm-strikethrough': ['Strikethrough'],
  'cm-plainCode': ['InlineCode'],
  'cm-plainLink': [
    'Link',
    'Image',
    'WikiLink',
    'WikiEmbed',
    'FootnoteReference',
    'FootnoteLabel',
  ],
  'cm-marker': [
    'CodeInfo',
    'CodeMark',
    'Comment',
    'CommentBlock',
    'EmphasisMark',
    'FrontMatterMark',
    'HardBreak',
    'HorizontalRule',
    'HTMLTag',
    'LinkLabel',
    'LinkMark',
    'LinkTitle',
    'ListMark',
    'MathMark',
    'QuoteMark',
    'StrikethroughMark',
    'TableDelimiter',
    'TaskMarker',
    'URL',
  ],
};

const marksByNodeName = new Map(
  Object.entries(nodeNamesByClass).flatMap(([className, nodeNames]) =>
    nodeNames.map(
      name => [name, Decoration.mark({ class: className })] as const,
    ),
  ),
);

function highlightViewport({ state, viewport }: EditorView): DecorationSet {
  const ranges: Range<Decoration>[] = [];
  syntaxTree(state).iterate({
    ...viewport,
    enter({ name, from, to }) {
      const mark = marksByNodeName.get(name);
      if (mark) {
        ranges.push(mark.range(from, to));
      }
    },
  });
  return Decoration.set(ranges, true);
}

/** Not `syntaxHighlighting`, which also redraws the text inside an IME composition. */
export const plainMode: Extension = createDecorationPlugin(highlightViewport);
