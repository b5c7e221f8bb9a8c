import { commonmarkLanguage } from '@codemirror/lang-markdown';
import { Language, languageDataProp } from '@codemirror/language';
import type { Extension } from '@codemirror/state';
import { GFM, parser } from '@lezer/markdown';
import { footnoteSyntax } from './footnoteSyntax';
import { frontMatterSyntax } from './frontMatterSyntax';
import { lookahead } from './lookahead';
import { mathSyntax } from './mathSyntax';
import { containerDepthLimit, limitInlineLength } from './parserLimits';
import { plainWords } from './plainWords';
import { wikiLinkSyntax } from './wikiLinkSyntax';

const MAX_INLINE_LENGTH = 50_000;

// The commands of @codemirror/lang-markdown recognize Markdown by this facet.
const languageData = commonmarkLanguage.data;

export const markdownParser = parser.configure([
  GFM,
  lookahead,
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
  markdownParser,
);
