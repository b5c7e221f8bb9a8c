/** @jest-environment jsdom */
import { Text } from '@codemirror/state';
import { listHeadings } from '../../../webview/editor/headings';

function parseHeadings(text) {
  return listHeadings(Text.of(text.split('\n')));
}

it('lists ATX and setext headings with their levels and lines', () => {
  expect(parseHeadings('One\n===\n\n### Three\n\n> Two\n> ---')).toEqual([
    { level: 1, text: 'One', line: 1 },
    { level: 3, text: 'Three', line: 4 },
    { level: 2, text: 'Two', line: 6 },
  ]);
});

it.each([
  ['fenced code', '```\n# no\n```'],
  ['indented code', '    # no'],
  ['front matter', '---\n# no\ntitle: no\n---'],
  ['math', '$$\na\n=\nb\n$$'],
  ['a comment', '<!--\n# no\n-->'],
])('lists nothing from %s', (_name, text) => {
  expect(parseHeadings(text)).toEqual([]);
});

it.each([
  ['# **Bold** and `code` #', 'Bold and code'],
  ['# [Text](a.md "Title") ![badge](b.svg)', 'Text'],
  ['# [[Note|Label]][^1]', 'Label'],
  ['# Q&amp;A \\*', 'Q&A *'],
  ['# <a id="x"></a>Anchor', 'Anchor'],
  ['#', ''],
])('shows %j as %j', (text, expectedText) => {
  expect(parseHeadings(text)[0].text).toBe(expectedText);
});

it('reaches the end of a 1 MB document', () => {
  const text = `${'Some text.\n\n'.repeat(90_000)}# Last`;

  expect(parseHeadings(text)).toEqual([
    { level: 1, text: 'Last', line: 180_001 },
  ]);
});
