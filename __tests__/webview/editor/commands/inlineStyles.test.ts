import fc from 'fast-check';
import { applyCommands } from '../../../../test/TestEditor';
import { editorCommands } from '../../../../webview/editor/commands/editorCommands';

const { toggleBold, toggleItalic, toggleStrikethrough, toggleCode } =
  editorCommands;

describe('with a selection', () => {
  it.each([
    ['toggleBold', 'a **«b»** c'],
    ['toggleItalic', 'a *«b»* c'],
    ['toggleStrikethrough', 'a ~~«b»~~ c'],
    ['toggleCode', 'a `«b»` c'],
  ])('%s wraps it', (name, expected) => {
    expect(applyCommands('a «b» c', editorCommands[name])).toBe(expected);
  });

  it.each([
    ['outer spaces', 'a« b »c', 'a« **b** »c'],
    [
      'block markers',
      '«> - [ ] a\n\n## b ##»',
      '«> - [ ] **a**\n\n## **b** ##»',
    ],
    [
      'cell borders',
      '| «a | b» |\n| - | - |',
      '| **«a** | **b»** |\n| - | - |',
    ],
    ['code blocks', '«a\n```\nb\n```\nc»', '**«a**\n```\nb\n```\n**c»**'],
    ['a heading underline', '«a\n===»', '**«a**\n===»'],
    ['punctuation before a letter', '«你好。»世界', '**«你好**。»世界'],
  ])('leaves %s outside the markers', (_name, input, expected) => {
    expect(applyCommands(input, toggleBold)).toBe(expected);
  });

  it.each([
    ['«a `b»c` d', '**«a `b»c`** d'],
    ['«a [b»c](d)', '**«a [b»c](d)**'],
    ['[«a»](b)', '[**«a»**](b)'],
    ['*a «b* c»', '***a «b* c»**'],
    ['$a «+» b$', '**$a «+» b$**'],
  ])('cuts through no other construct in %j', (input, expected) => {
    expect(applyCommands(input, toggleBold)).toBe(expected);
  });

  it.each([
    ['«a **b** c»', '**«a b c»**'],
    ['**a**«b»', '**a«b»**'],
    ['**a «b** c»', '**a «b c»**'],
  ])('joins the spans in %j', (input, expected) => {
    expect(applyCommands(input, toggleBold)).toBe(expected);
  });

  it.each([
    ['**«a»**', '«a»'],
    ['«**a**»', '«a»'],
    ['__«a»__', '«a»'],
    ['***«a»***', '*«a»*'],
    ['**«a\nb»**', '«a\nb»'],
  ])('unwraps %j', (input, expected) => {
    expect(applyCommands(input, toggleBold)).toBe(expected);
  });

  it.each([
    ['**a «b» c**', '**a** «b» **c**'],
    ['**«a» b**', '«a» **b**'],
    ['__a«b»__', '**a**«b»'],
    ['> **a\n> «b»**', '> **a**\n> «b»'],
    ['> **«a»\n> b**', '> «a»\n> **b**'],
    ['**«a», b**', '«a», **b**'],
  ])('keeps the style on the unselected part of %j', (input, expected) => {
    expect(applyCommands(input, toggleBold)).toBe(expected);
  });

  it('tells italic from bold', () => {
    expect(applyCommands('***«a»***', toggleItalic)).toBe('**«a»**');
  });

  it('fences code that contains a backtick with two', () => {
    expect(applyCommands('«a`b»', toggleCode)).toBe('`` «a`b» ``');
  });

  it('restores any text and selection when toggled twice', () => {
    const text = fc.string({
      unit: fc.constantFrom(
        'a',
        'ø',
        '語',
        ' b',
        ', c',
        '\nd',
        '\n\n- e',
        '\n\n> f',
      ),
      minLength: 1,
    });
    const command = fc.constantFrom(
      toggleBold,
      toggleItalic,
      toggleStrikethrough,
      toggleCode,
    );
    fc.assert(
      fc.property(
        text,
        text,
        text,
        command,
        (before, selected, after, toggle) => {
          const input = `${before}«${selected}»${after}`;

          expect(applyCommands(input, toggle, toggle)).toBe(input);
        },
      ),
    );
  });
});

describe('with a caret', () => {
  it('wraps the word that the caret is inside', () => {
    expect(applyCommands('to Bo‸dø', toggleBold)).toBe('to **Bo‸dø**');
  });

  it('starts an empty span elsewhere', () => {
    expect(applyCommands('to ‸', toggleBold)).toBe('to **‸**');
  });

  it.each(['toggleBold', 'toggleItalic', 'toggleStrikethrough', 'toggleCode'])(
    '%s removes its empty span from an empty line',
    name => {
      const toggle = editorCommands[name];

      expect(applyCommands('a\n\n‸\n\nb', toggle, toggle)).toBe('a\n\n‸\n\nb');
    },
  );

  it('nests empty spans', () => {
    expect(applyCommands('‸', toggleBold, toggleItalic)).toBe('***‸***');
  });

  it('removes the outer one of two empty spans', () => {
    expect(applyCommands('a **~~‸~~**', toggleBold)).toBe('a ~~‸~~');
  });

  it('unwraps the span that the caret is inside', () => {
    expect(applyCommands('**a‸ b**', toggleBold)).toBe('a‸ b');
  });

  it('steps out at the end of a span', () => {
    expect(applyCommands('**a‸**', toggleBold)).toBe('**a**‸');
  });

  it('moves a trailing space out of the span that it ends', () => {
    expect(applyCommands('**a ‸**', toggleBold)).toBe('**a** ‸');
  });

  it('does nothing in a code block', () => {
    expect(applyCommands('```\na‸b\n```', toggleBold)).toBe('```\na‸b\n```');
  });
});
