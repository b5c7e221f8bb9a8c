import { applyCommands, TestEditor } from '../../../../test/TestEditor';
import { createCommand } from '../../../../webview/editor/commands/createCommand';
import {
  planContinuationLine,
  planLineBreak,
  planMarkerDeletion,
  typedLineBreakFilter,
} from '../../../../webview/editor/commands/lineBreaks';

const pressEnter = createCommand(planLineBreak);

describe('Enter', () => {
  it.each([
    ['* a‸', '* a\n* ‸'],
    ['-   a‸b', '-   a\n-   ‸b'],
    ['9) a‸', '9) a\n10) ‸'],
    ['1. a\n1. b‸', '1. a\n1. b\n1. ‸'],
    ['- [x] a‸', '- [x] a\n- [ ] ‸'],
    ['- a\n\t- b‸', '- a\n\t- b\n\t- ‸'],
    ['- a\n  b‸', '- a\n  b\n- ‸'],
    ['> a‸', '> a\n> ‸'],
    ['> > - a«b»', '> > - a\n> > - ‸'],
    ['> ```\n> - a‸\n> ```', '> ```\n> - a\n> ‸\n> ```'],
  ])('continues %j', (input, expected) => {
    expect(applyCommands(input, pressEnter)).toBe(expected);
  });

  it.each([
    ['- ‸', '‸'],
    ['- a\n- ‸', '- a\n\n‸'],
    ['- [x] a\n- [ ] ‸', '- [x] a\n\n‸'],
    ['1. a\n   - b\n   - ‸', '1. a\n   - b\n2. ‸'],
    ['> a\n> ‸', '> a\n\n‸'],
    ['> > a\n> > ‸', '> > a\n>\n> ‸'],
    ['> - a\n> - ‸', '> - a\n>\n> ‸'],
  ])('ends one level on the empty item in %j', (input, expected) => {
    expect(applyCommands(input, pressEnter)).toBe(expected);
  });

  it('does not renumber the items below', () => {
    expect(applyCommands('1. a‸\n2. b', pressEnter)).toBe('1. a\n2. ‸\n2. b');
  });

  it('keeps a check mark with its task', () => {
    expect(applyCommands('- [x] ‸a', pressEnter)).toBe('- [ ] \n- [x] ‸a');
  });

  it.each([
    ['- **a‸**', '- **a**\n- ‸'],
    ['~~*a‸*~~', '~~*a*~~\n‸'],
    ['- [a](b‸)', '- [a](b)\n- ‸'],
  ])('keeps the closing markers of %j on their line', (input, expected) => {
    expect(applyCommands(input, pressEnter)).toBe(expected);
  });

  it.each([
    'a‸',
    '‸- a',
    '* * *‸',
    '```\n- a‸\n```',
    '```\n> a‸\n```',
    '---\ntags:\n- a‸\n---',
  ])('does not apply to %j', input => {
    expect(pressEnter(new TestEditor(input))).toBe(false);
  });
});

describe('Enter without a key event', () => {
  it.each([
    ['a line break', { from: 5, insert: '\n' }, '- teh\n- ‸'],
    ['a doubled line break', { from: 5, insert: '\n\n' }, '- teh\n- ‸'],
    ['a corrected word', { from: 3, to: 5, insert: 'he\n' }, '- the\n- ‸'],
  ])('continues a list after %s', (_name, changes, expected) => {
    const editor = new TestEditor('- teh‸', [typedLineBreakFilter]);

    editor.dispatch({ changes, userEvent: 'input.type.compose' });

    expect(editor.markedText).toBe(expected);
  });

  it('leaves pasted text alone', () => {
    const editor = new TestEditor('- a‸', [typedLineBreakFilter]);

    editor.dispatch({
      changes: { from: 3, insert: 'b\n' },
      userEvent: 'input.paste',
    });

    expect(editor.text).toBe('- ab\n');
  });
});

it('Shift+Enter starts a line in the same item', () => {
  expect(applyCommands('> 1. a‸', createCommand(planContinuationLine))).toBe(
    '> 1. a\n>    ‸',
  );
});

describe('Backspace', () => {
  const pressBackspace = createCommand(planMarkerDeletion);

  it.each([
    ['- [ ] ‸a', '‸a'],
    ['> 12. ‸', '> ‸'],
    ['> > ‸a', '> ‸a'],
  ])('deletes the whole marker in %j', (input, expected) => {
    expect(applyCommands(input, pressBackspace)).toBe(expected);
  });

  it.each(['a\n‸b', '- a‸', '```\n- ‸\n```'])('does not apply to %j', input => {
    expect(pressBackspace(new TestEditor(input))).toBe(false);
  });
});
