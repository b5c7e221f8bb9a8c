import { parser, Table } from '@lezer/markdown';
import { tableSyntax } from '../../../../webview/editor/table/tableSyntax';

const tableParser = parser.configure(tableSyntax);

function listNodes(markdownParser, text) {
  const nodes = [];
  markdownParser.parse(text).iterate({
    enter: ({ name, from, to }) => {
      nodes.push([name, from, to]);
    },
  });
  return nodes;
}

function createLargeTable(prefix = '') {
  const rows = Array.from({ length: 60 }, (_, index) => `| *${index}* | x |`);
  return ['| a | b |', '|---|---|', ...rows]
    .map(row => prefix + row)
    .join('\n');
}

function getTableNode(text) {
  return tableParser.parse(text).topNode.getChild('Table');
}

it.each([
  ['a ragged table', 'a | b\n-|-\n1\n| **1** || 3 |'],
  ['a table below a paragraph', 'text\n| a |\n|---|\n\nmore'],
  ['rows of dashes', '| a |\n| - |\n| - |\n| 1 |\n| - |'],
  ['a delimiter row with too few cells', '| a | b |\n|---|'],
  ['a large table', createLargeTable()],
  ['a large table in a quote', createLargeTable('> ')],
])("yields the nodes of Lezer's table parser for %s", (_name, text) => {
  expect(listNodes(tableParser, text)).toEqual(
    listNodes(parser.configure(Table), text),
  );
});

it.each([
  ['spaces after the delimiter row', '| a |\n|---|  '],
  ['two backslashes before a pipe', '| a\\\\|b |\n|---|'],
  ['a rule directly below', '| a |\n|---|\n---'],
])('recognizes a table with %s', (_name, text) => {
  expect(getTableNode(text)).not.toBeNull();
});

it("reuses the trees of a large table's unchanged rows", () => {
  const text = createLargeTable();
  const expectedTree = getTableNode(text).lastChild.toTree();

  const { lastChild } = getTableNode(text.replace('*3*', 'edited'));

  expect(lastChild.toTree()).toBe(expectedTree);
});
