import { applyCommands } from '../../../../test/TestEditor';
import { createCommand } from '../../../../webview/editor/commands/createCommand';
import { editorCommands } from '../../../../webview/editor/commands/editorCommands';
import {
  planLineBreak,
  planMarkerDeletion,
} from '../../../../webview/editor/commands/lineBreaks';

const deleteMarker = createCommand(planMarkerDeletion);

it.each([
  ['toggleBulletList', '- **‸**'],
  ['toggleHeading2', '## **‸**'],
  ['toggleQuote', '> **‸**'],
])('%s applies to a line with only an empty span', (name, expectedText) => {
  expect(applyCommands('**‸**', editorCommands[name])).toBe(expectedText);
});

it.each(['**‸**', '~~‸~~', '***‸***', '`‸`'])(
  'Backspace deletes the empty span %j whole',
  input => {
    expect(applyCommands(input, deleteMarker)).toBe('‸');
  },
);

it.each(['*‸*a**', '`a*‸*b`', '```\n**‸**\n```', '``‸`\na\n```', '**‸*'])(
  'Backspace finds no empty span in %j',
  input => {
    expect(applyCommands(input, deleteMarker)).toBe(input);
  },
);

it.each([
  ['**‸**', '\n‸'],
  ['- a **‸**', '- a \n- ‸'],
])('Enter drops the empty span in %j', (input, expectedText) => {
  expect(applyCommands(input, createCommand(planLineBreak))).toBe(expectedText);
});
