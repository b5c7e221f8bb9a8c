import { matchWikiLink } from '../../../webview/content/wikiLinkSyntax';

it.each([
  [
    '[[Note#Part | label]]',
    { target: 'Note#Part', label: 'label', isImage: false },
  ],
  ['![[a b.PNG]]', { target: 'a b.PNG', isImage: true, width: null }],
  ['![[a.png|300x200]]', { label: 'a.png', isImage: true, width: '300' }],
  ['![[Note]]', { target: 'Note', isImage: false }],
])('parses %j', (text, expectedLink) => {
  expect(matchWikiLink(text, 0)).toMatchObject({
    ...expectedLink,
    end: text.length,
  });
});

it.each(['[[ ]]', '[[a\nb]]', '[[a]', '[[1]](a.md)'])('rejects %j', text => {
  expect(matchWikiLink(text, 0)).toBeNull();
});
