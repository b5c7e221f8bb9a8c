import { applyCommands, TestEditor } from '../../../../test/TestEditor';
import { editorCommands } from '../../../../webview/editor/commands/editorCommands';
import { urlPasteFilter } from '../../../../webview/editor/commands/links';

const ADDRESS = 'https://example.com/a';

function pasteText(markedText, text, userEvent = 'input.paste') {
  const editor = new TestEditor(markedText, [urlPasteFilter]);
  editor.dispatch({ ...editor.state.replaceSelection(text), userEvent });
  return editor.markedText;
}

describe('toggleLink', () => {
  it.each([
    ['«a b»', '[a b](‸)'],
    ['fer‸ry', '[ferry](‸)'],
    ['a ‸', 'a [‸]()'],
    [`«${ADDRESS}»`, `[‸](${ADDRESS})`],
  ])('puts the caret in the missing part for %j', (input, expected) => {
    expect(applyCommands(input, editorCommands.toggleLink)).toBe(expected);
  });

  it.each([
    ['[a‸b](c "d")', 'a‸b'],
    ['[ab](‸)', 'ab‸'],
    ['[‸]()', '‸'],
  ])('unlinks %j', (input, expected) => {
    expect(applyCommands(input, editorCommands.toggleLink)).toBe(expected);
  });
});

describe('pasting a URL', () => {
  it.each(['input.paste', 'input.type'])(
    'links the selection for %s',
    userEvent => {
      expect(pasteText('a «b» c', ADDRESS, userEvent)).toBe(
        `a [b](${ADDRESS})‸ c`,
      );
    },
  );

  it.each([
    [`${ADDRESS}_(b)`, `${ADDRESS}_(b)`],
    [`${ADDRESS})`, `<${ADDRESS})>`],
    [`${ADDRESS}|b`, `${ADDRESS}%7Cb`],
    [`${ADDRESS}\n`, ADDRESS],
  ])('writes %j as a valid destination', (url, expectedDestination) => {
    expect(pasteText('«a»', url)).toBe(`[a](${expectedDestination})‸`);
  });

  it.each([
    'a ‸',
    '`«a»`',
    '```\n«a»\n```',
    '[a](«b»)',
    '«https://example.org»',
    '«a\nb»',
  ])('pastes as text in %j', input => {
    expect(pasteText(input, ADDRESS)).toBe(
      input.replace(/«.*»|‸/s, `${ADDRESS}‸`),
    );
  });

  it('replaces the selection with text that only contains a URL', () => {
    expect(pasteText('«a»', `see ${ADDRESS}`)).toBe(`see ${ADDRESS}‸`);
  });
});
