import type { LineRange } from '../bridge/editorApi';
import type { FileMatches, SearchResults, TextMatch } from './model';

interface SectionRow {
  type: 'section';
  key: string;
  label: string;
}

/** Starts a card: a name match, or the heading of a file's text matches. */
export interface FileRow {
  type: 'file';
  key: string;
  uri: string;
  /** The file's first text match. Null for a name match. */
  range: LineRange | null;
}

export interface MatchRow extends TextMatch {
  type: 'match';
  key: string;
  uri: string;
}

export type ResultRow = SectionRow | FileRow | MatchRow;

export function countTextMatches({ textMatches }: SearchResults): number {
  return textMatches.reduce((count, file) => count + file.matches.length, 0);
}

function buildSection(
  title: string,
  matchCount: number,
  rows: ResultRow[],
): ResultRow[] {
  const label = `${title} · ${matchCount}`;
  return matchCount > 0
    ? [{ type: 'section', key: title, label }, ...rows]
    : [];
}

function buildNameRow(uri: string): FileRow {
  return { type: 'file', key: `name:${uri}`, uri, range: null };
}

function buildTextRows({ uri, matches }: FileMatches): ResultRow[] {
  return [
    { type: 'file', key: `text:${uri}`, uri, range: matches[0]?.range ?? null },
    ...matches.map((match): MatchRow => ({
      ...match,
      type: 'match',
      key: `${match.range.line}:${uri}`,
      uri,
    })),
  ];
}

export function buildResultRows(results: SearchResults): ResultRow[] {
  const nameRows = results.nameMatchUris.map(buildNameRow);
  const textRows = results.textMatches.flatMap(buildTextRows);
  return [
    ...buildSection('File names', nameRows.length, nameRows),
    ...buildSection('In text', countTextMatches(results), textRows),
  ];
}
