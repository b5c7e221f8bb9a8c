import GithubSlugger, { slug } from 'github-slugger';
import { getDisplayedText, parseBlockTokens } from '../markdown/markdownParser';
import type { Chunk } from './Chunk';
import { createEnvironment } from './definitions';
import type { DocumentModel } from './documentModel';
import { getFootnoteId, getMarkId } from './footnotes';
import { countLineBreaks } from '../../shared/lines';

/** DOMPurify and GitHub put this before a document's own ids, so that none can shadow a global. */
export const USER_ID_PREFIX = 'user-content-';

const HTML_ID =
  /<[a-z][^<>]*?\s(?:id|name)\s*=\s*(?:"([^"]*)"|'([^']*)'|([^\s>]+))/gi;
const HTML_HEADING = /<h[1-6][^<>]*>([^]{0,2000}?)<\/h[1-6]>/gi;

type Anchor = [id: string, line: number];

function* listFootnoteAnchors(chunks: Chunk[]): Generator<Anchor> {
  let line = 0;
  for (const { variant, footnoteMarks = [], lineCount } of chunks) {
    if (variant.type === 'footnote') {
      yield [getFootnoteId(variant.number), line];
    }
    for (const mark of footnoteMarks) {
      yield [getMarkId(mark), line];
    }
    line += lineCount;
  }
}

function* listSourceAnchors(model: DocumentModel): Generator<Anchor> {
  const slugger = new GithubSlugger();
  const createSlug = (source: string) =>
    slugger.slug(
      getDisplayedText(
        source,
        createEnvironment(model.definitions),
      ).normalize(),
    );

  let blockLine = 0;
  for (const {
    source,
    lineCount,
    hasHeading,
    hasFrontMatter,
  } of model.blocks) {
    const tokens =
      hasHeading || source.includes('<')
        ? parseBlockTokens(source, { allowsFrontMatter: hasFrontMatter })
        : [];
    let line = blockLine;
    for (const [index, { type, content, map }] of tokens.entries()) {
      line = map ? blockLine + map[0] : line;
      if (tokens[index - 1]?.type === 'heading_open') {
        yield [createSlug(content), line];
      }
      if (type === 'inline' || type === 'html_block') {
        const getLine = (offset: number) =>
          line + countLineBreaks(content.slice(0, offset));
        for (const match of content.matchAll(HTML_ID)) {
          yield [match.slice(1).join('').normalize(), getLine(match.index)];
        }
        for (const match of content.matchAll(HTML_HEADING)) {
          yield [createSlug(match[1]?.trim() ?? ''), getLine(match.index)];
        }
      }
    }
    blockLine += lineCount;
  }
}

/** `anchor` is the id of a footnote or an HTML element, or a heading's GitHub slug or text. */
export function findAnchorLine(
  model: DocumentModel,
  chunks: Chunk[],
  anchor: string,
): number | null {
  const expectedId = anchor.replace(USER_ID_PREFIX, '').normalize();
  const expectedSlug = slug(expectedId);
  if (!expectedId) {
    return 0;
  }
  for (const anchors of [
    listFootnoteAnchors(chunks),
    listSourceAnchors(model),
  ]) {
    for (const [id, line] of anchors) {
      if (id === expectedId || id === expectedSlug) {
        return line;
      }
    }
  }
  return ['top', 'readme'].includes(expectedSlug) ? 0 : null;
}
