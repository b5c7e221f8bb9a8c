import { syntaxTree } from '@codemirror/language';
import fc from 'fast-check';
import { TestEditor } from '../../../../test/TestEditor';
import { markdownParser } from '../../../../webview/editor/markdown/markdownLanguage';

function listSources(text, nodeName) {
  const sources = [];
  markdownParser.parse(text).iterate({
    enter: ({ name, from, to }) => {
      if (name === nodeName) {
        sources.push(text.slice(from, to));
      }
    },
  });
  return sources;
}

it.each([
  ['InlineMath', 'Area $r^2$.', ['$r^2$']],
  ['BlockMath', 'Text\n$$\na\n\nb\n$$\nText', ['$$\na\n\nb\n$$']],
  ['BlockMath', '$$E=mc^2$$', ['$$E=mc^2$$']],
  ['BlockMath', '> $$\n> a\n> $$', ['$$\n> a\n> $$']],
  ['FrontMatter', '---\na: 1\n\nb: 2\n---\nText', ['---\na: 1\n\nb: 2\n---']],
  ['WikiLink', 'See [[Note#Part|this]].', ['[[Note#Part|this]]']],
  ['WikiEmbed', '![[a.png]]', ['![[a.png]]']],
  ['FootnoteReference', 'Fact.[^a]', ['[^a]']],
  ['FootnoteDefinition', '[^a]: One\n[^b]: Two', ['[^a]: One', '[^b]: Two']],
  ['ListItem', 'Text\n- ', ['- ']],
])('finds %s in %j', (nodeName, text, expectedSources) => {
  expect(listSources(text, nodeName)).toEqual(expectedSources);
});

it.each([
  ['BlockMath', '$$\nunclosed\n\n# Heading'],
  ['BlockMath', '$$a$$ and text'],
  ['FrontMatter', '---\nunclosed'],
  ['FrontMatter', 'Text\n\n---\na: 1\n---'],
  ['WikiLink', '`[[code]]`'],
  ['FencedCode', '~~~~\n\nText'],
])('finds no %s in %j', (nodeName, text) => {
  expect(listSources(text, nodeName)).toEqual([]);
});

it.each([
  ['BlockMath', 'Text\n\n$$', '$$'],
  ['BlockMath', 'Text\n$$', '$$'],
  ['FrontMatter', '---', '---'],
  ['FencedCode', '~~~~', '~~~~'],
])(
  'finds %s when %j is closed after blank lines',
  (nodeName, opening, closing) => {
    const editor = new TestEditor(`${opening}\n${'a: 1\n\n'.repeat(50)}‸`);

    editor.dispatch(editor.state.replaceSelection(closing));

    expect(syntaxTree(editor.state).topNode.lastChild.name).toBe(nodeName);
  },
);

it('bounds the depth of the tree', () => {
  const quotes = listSources(`${'>'.repeat(50_000)} deep`, 'Blockquote');

  expect(quotes).toHaveLength(40);
});

it('leaves a very long paragraph unformatted', () => {
  const text = `${'*long* '.repeat(10_000)}\n\n*short*`;

  expect(listSources(text, 'Emphasis')).toEqual(['*short*']);
});

it('builds the same tree with and without skipping plain words', () => {
  const referenceParser = markdownParser.configure({ remove: ['PlainWords'] });
  const unit = fc.constantFrom(
    ...'ab1é日 ,.\n*_`[]()$\\~@',
    ' ',
    '  \n',
    'www.a.no',
    'https://a.no',
    'me@a.no',
  );

  fc.assert(
    fc.property(fc.string({ unit, maxLength: 30, size: 'max' }), text => {
      expect(String(markdownParser.parse(text))).toBe(
        String(referenceParser.parse(text)),
      );
    }),
    { numRuns: 1000 },
  );
});
