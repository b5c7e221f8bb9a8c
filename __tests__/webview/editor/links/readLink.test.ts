/** @jest-environment jsdom */
import { EditorState } from '@codemirror/state';
import { linkDefinitions } from '../../../../webview/editor/links/linkDefinitions';
import { findLinkReference } from '../../../../webview/editor/links/readLink';
import { markdownLanguage } from '../../../../webview/editor/markdown/markdownLanguage';

// With a stopped clock, the parser never runs out of its time budget.
jest.useFakeTimers();

function createState(doc) {
  return EditorState.create({
    doc,
    extensions: [markdownLanguage, linkDefinitions],
  });
}

it.each([
  ['[text](a.md "Title")', 'markdown', 'a.md'],
  ['[text](<my note.md>)', 'markdown', 'my note.md'],
  ['[text](a\\_b.md?x&amp;y)', 'markdown', 'a_b.md?x&y'],
  ['[https://shown.no](https://real.no)', 'markdown', 'https://real.no'],
  ['[text][Label]\n\n[label]: a.md', 'markdown', 'a.md'],
  ['[label]\n\n[label]: a.md', 'markdown', 'a.md'],
  ['<https://a.no>', 'markdown', 'https://a.no'],
  ['www.a.no', 'markdown', 'https://www.a.no'],
  ['me@a.no', 'markdown', 'mailto:me@a.no'],
  ['[[Note#Part|text]]', 'wiki', 'Note#Part'],
])('reads the destination of %j', (text, syntax, target) => {
  expect(findLinkReference(createState(text), 3)).toEqual({ syntax, target });
});

it.each(['[undefined label]', '![[a.png]]', '`[a](b)`'])(
  'finds no link in %j',
  text => {
    expect(findLinkReference(createState(text), 3)).toBeNull();
  },
);

it('follows an edit of the definition', () => {
  const state = createState('[label]\n\n[label]: a');
  findLinkReference(state, 3);

  const transaction = state.update({
    changes: { from: state.doc.length, insert: '.md' },
  });

  expect(findLinkReference(transaction.state, 3).target).toBe('a.md');
});
