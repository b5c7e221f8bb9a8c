import { commonmarkLanguage } from '@codemirror/lang-markdown';
import { Language, languageDataProp } from '@codemirror/language';
import type { Extension } from '@codemirror/state';
import { Autolink, parser, Strikethrough, TaskList } from '@lezer/markdown';
import { tableSyntax } from '../table/tableSyntax';
import { emptyMarkup } from './emptyMarkup';
import { footnoteSyntax } from './footnoteSyntax';
import { frontMatterSyntax } from './frontMatterSyntax';
import { lookahead, LookaheadParser } from './lookahead';
import { mathSyntax } from './mathSyntax';
import { containerDepthLimit, limitInlineLength } from './parserLimits';
import { plainWords } from './plainWords';
import { wikiLinkSyntax } from './wikiLinkSyntax';

const MAX_INLINE_LENGTH = 50_000;

// The commands of @codemirror/lang-markdown recognize Markdown by this facet.
const languageData = commonmarkLanguage.data;

export const markdownParser = parser.configure([
  Autolink,
  Strikethrough,
  TaskList,
  tableSyntax,
  lookahead,
  emptyMarkup,
  frontMatterSyntax,
  mathSyntax,
  wikiLinkSyntax,
  footnoteSyntax,
  limitInlineLength(MAX_INLINE_LENGTH),
  containerDepthLimit,
  plainWords,
  { props: [languageDataProp.add({ Document: languageData })] },
]);

/** The syntax tree alone. `markdown()` would add key bindings and the HTML, CSS and JavaScript parsers. */
export const markdownLanguage: Extension = new Language(
  languageData,
  new LookaheadParser(markdownParser),
);
