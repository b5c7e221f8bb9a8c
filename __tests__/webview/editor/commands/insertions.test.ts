import { applyCommands } from '../../../../test/TestEditor';
import { editorCommands } from '../../../../webview/editor/commands/editorCommands';

const { insertCodeBlock, insertFootnote, insertMath, insertRule, undo } =
  editorCommands;

describe('blocks', () => {
  it.each([
    ['insertTable', '| «Column 1» | Column 2 |\n| --- | --- |\n|  |  |'],
    ['insertCodeBlock', '```\n‸\n```\n\n'],
    ['insertMath', '$$\n‸\n$$\n\n'],
    [
      'insertDiagram',
      '```mermaid\nflowchart TD\n  «Start --> Finish»\n```\n\n',
    ],
    ['insertRule', '---\n\n‸'],
  ])('%s selects the part to type', (name, expectedBlock) => {
    expect(applyCommands('a‸', editorCommands[name])).toBe(
      `a\n\n${expectedBlock}`,
    );
  });

  it.each([
    ['‸', '$$\n‸\n$$\n\n'],
    ['a\n‸\nb', 'a\n\n$$\n‸\n$$\n\nb'],
    ['a\n\n‸\n\nb', 'a\n\n$$\n‸\n$$\n\nb'],
  ])('adds only the missing blank lines in %j', (input, expected) => {
    expect(applyCommands(input, insertMath)).toBe(expected);
  });

  it.each(['a‸b\nc', '```\na‸\n```', '| a‸ |\n| - |\n| b |'])(
    'does not split the block %j',
    input => {
      expect(applyCommands(input, insertMath)).toBe(
        `${input.replace('‸', '')}\n\n$$\n‸\n$$\n\n`,
      );
    },
  );

  it('fences the selected lines', () => {
    expect(applyCommands('«a\nb ``` c»', insertCodeBlock)).toBe(
      '````\n«a\nb ``` c»\n````',
    );
  });

  it('does not open front matter with a rule', () => {
    expect(applyCommands('‸', insertRule)).toBe('***\n\n‸');
  });
});

describe('footnotes', () => {
  it.each([
    ['a‸', 'a[^1]\n\n[^1]: ‸'],
    ['a‸ b\n', 'a[^1] b\n\n[^1]: ‸'],
  ])('adds the definition at the end of %j', (input, expected) => {
    expect(applyCommands(input, insertFootnote)).toBe(expected);
  });

  it('takes an unused number', () => {
    expect(applyCommands('a‸ b[^1]\n\n[^1]: c', insertFootnote)).toBe(
      'a[^2] b[^1]\n\n[^1]: c\n\n[^2]: ‸',
    );
  });

  it('is one undo step', () => {
    expect(applyCommands('a‸ b', insertFootnote, undo)).toBe('a‸ b');
  });
});
