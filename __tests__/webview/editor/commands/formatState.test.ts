/** @jest-environment jsdom */
import { EditorView } from '@codemirror/view';
import { TestEditor } from '../../../../test/TestEditor';
import { getFormatState } from '../../../../webview/editor/commands/formatState';
import { createStateReporter } from '../../../../webview/editor/commands/stateReporter';

function readFormatState(markedText) {
  return getFormatState(new TestEditor(markedText).state);
}

it.each([
  ['a‸', []],
  ['**a**‸', []],
  ['***a‸***', ['toggleBold', 'toggleItalic']],
  ['**‸**', ['toggleBold']],
  ['**a ‸**', ['toggleBold']],
  ['«~~a~~ »b', ['toggleStrikethrough']],
  ['[`a‸`](b)', ['toggleCode', 'toggleLink']],
  ['[a‸]', []],
  ['### a‸', ['toggleHeading3']],
  ['a\n- ‸', ['toggleBulletList']],
  ['> 1. a‸', ['toggleNumberedList', 'toggleQuote']],
  ['- [x] a‸', ['toggleTaskList']],
  ['| a‸ |\n| -: |', ['alignRight']],
  ['```\n# a‸\n```', []],
])('finds the active formats of %j', (input, expectedCommands) => {
  expect(readFormatState(input).activeCommands).toEqual(expectedCommands);
});

it.each([
  ['$a‸$', 'math'],
  ['$$\n‸\n$$', 'math'],
  ['Let $‸', 'math'],
  ['$a$ and $b + ‸', 'math'],
  ['$a + ‸$', 'math'],
  ['$a$‸', 'text'],
  ['$a$ and‸', 'text'],
  ['It costs $12‸', 'text'],
  ['Run `echo $a`‸', 'text'],
  ['```\necho $a‸\n```', 'text'],
  ['$12‸ and $8', 'text'],
  ['| a |\n| - |\n| ‸ |', 'table'],
])('finds the context of %j', (input, expectedContext) => {
  expect(readFormatState(input).context).toBe(expectedContext);
});

it.each([
  ['toggleBold', '```\na‸\n```'],
  ['indentLines', 'a‸'],
  ['undo', 'a‸'],
])('disables %s in %j', (command, input) => {
  expect(readFormatState(input).disabledCommands).toContain(command);
});

it('reports the state only when it changes', () => {
  const reportState = jest.fn();
  const reporter = createStateReporter(getFormatState, reportState);
  const view = new EditorView({
    state: new TestEditor('ab **cd**', [reporter]).state,
  });

  for (const anchor of [1, 2, 5, 6]) {
    view.dispatch({ selection: { anchor } });
  }
  view.destroy();

  expect(reportState.mock.calls.map(([state]) => state.activeCommands)).toEqual(
    [[], ['toggleBold']],
  );
});
