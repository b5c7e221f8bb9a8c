import { applyCommands } from '../../../../test/TestEditor';
import { editorCommands } from '../../../../webview/editor/commands/editorCommands';

describe('headings', () => {
  it.each([
    ['adds a marker', 'a‸', '## a‸'],
    ['starts on an empty line', '‸', '## ‸'],
    ['changes the level', '#### a‸', '## a‸'],
    ['removes the same level', '## a‸', 'a‸'],
    ['removes closing markers too', '## a‸ ##', 'a‸'],
    ['stays inside a quote', '> a‸', '> ## a‸'],
    ['replaces an underline', 'a‸\n===\nb', '## a‸\nb'],
    ['removes an underline of the same level', 'a‸\n---', 'a‸'],
    ['keeps a hashtag', '#tag‸', '## #tag‸'],
    ['leaves a code comment alone', '```\n# a‸\n```', '```\n# a‸\n```'],
  ])('%s', (_name, input, expected) => {
    expect(applyCommands(input, editorCommands.toggleHeading2)).toBe(expected);
  });
});

describe('lists', () => {
  it.each([
    ['toggleBulletList', '- «a\n\n- b»'],
    ['toggleNumberedList', '1. «a\n\n2. b»'],
    ['toggleTaskList', '- [ ] «a\n\n- [ ] b»'],
  ])('%s marks each selected line that has text', (name, expected) => {
    expect(applyCommands('«a\n\nb»', editorCommands[name])).toBe(expected);
  });

  it.each([
    ['toggleBulletList', '* a‸'],
    ['toggleNumberedList', '7) a‸'],
    ['toggleTaskList', '- [x] a‸'],
  ])('%s removes the marker of %j', (name, input) => {
    expect(applyCommands(input, editorCommands[name])).toBe('a‸');
  });

  it.each([
    ['toggleTaskList', '* a‸', '* [ ] a‸'],
    ['toggleTaskList', '- [x] «a\nb»', '- [x] «a\n- [ ] b»'],
    ['toggleBulletList', '+ [x] a‸', '+ a‸'],
    ['toggleBulletList', '1. a‸', '- a‸'],
    ['toggleNumberedList', '- a‸', '1. a‸'],
  ])('%s converts %j', (name, input, expected) => {
    expect(applyCommands(input, editorCommands[name])).toBe(expected);
  });

  it('continues the numbers above without changing those below', () => {
    expect(
      applyCommands('4) a\nb‸\n5) c', editorCommands.toggleNumberedList),
    ).toBe('4) a\n5) b‸\n5) c');
  });

  it('keeps an item nested when the marker of its parent grows', () => {
    expect(
      applyCommands('- «a\n  - b\n- c»', editorCommands.toggleNumberedList),
    ).toBe('1. «a\n   1. b\n2. c»');
  });

  it('skips a last line of which nothing is selected', () => {
    expect(applyCommands('«a\n»b', editorCommands.toggleBulletList)).toBe(
      '- «a\n»b',
    );
  });
});

describe('quotes', () => {
  it.each([
    ['starts on an empty line', '‸', '> ‸'],
    ['makes one quote of several blocks', '«a\n\n- b»', '> «a\n> \n> - b»'],
    ['removes the markers', '> «a\n>\n> b»', '«a\n\nb»'],
    ['removes one level', '> > a‸', '> a‸'],
  ])('%s', (_name, input, expected) => {
    expect(applyCommands(input, editorCommands.toggleQuote)).toBe(expected);
  });
});
