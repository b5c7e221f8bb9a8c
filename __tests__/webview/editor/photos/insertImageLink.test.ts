import { EditorState } from '@codemirror/state';
import { markdownLanguage } from '../../../../webview/editor/markdown/markdownLanguage';
import { insertImageLink } from '../../../../webview/editor/photos/insertImageLink';

// With a stopped clock, the parser never runs out of its time budget.
jest.useFakeTimers();

function insertLink(doc, selection) {
  const state = EditorState.create({
    doc,
    selection,
    extensions: markdownLanguage,
  });
  return state.update(insertImageLink(state, 'a.jpg')).newDoc.toString();
}

it.each([
  ['‸', '![](a.jpg)\n'],
  ['# Title‸', '# Title\n\n![](a.jpg)\n'],
  ['‸# Title', '![](a.jpg)\n\n# Title'],
  ['**Two‸ words**', '**Two words**\n\n![](a.jpg)\n'],
  ['$$\nx‸\n$$', '$$\nx\n$$\n\n![](a.jpg)\n'],
  ['- item ‸', '- item ![](a.jpg)'],
  ['| a |\n| - |\n| ‸ |', '| a |\n| - |\n| ![](a.jpg) |'],
])('links an image at %j without breaking the block', (text, expectedText) => {
  const selection = { anchor: text.indexOf('‸') };

  expect(insertLink(text.replace('‸', ''), selection)).toBe(expectedText);
});

it('keeps the selected text', () => {
  expect(insertLink('Keep', { anchor: 0, head: 4 })).toBe(
    'Keep\n\n![](a.jpg)\n',
  );
});
