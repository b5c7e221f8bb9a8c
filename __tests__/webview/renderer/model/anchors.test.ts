import { findAnchorLine } from '../../../../webview/renderer/model/anchors';
import {
  EMPTY_MODEL,
  updateModel,
} from '../../../../webview/renderer/model/documentModel';

const model = updateModel(
  EMPTY_MODEL,
  [
    'Intro',
    '# Setup',
    '## The `run` *command*!',
    '# Setup',
    '# Café',
    'An <a name="Old_Name"></a> anchor',
    '<h2>Raw heading</h2>',
    '',
    '    # Code',
  ].join('\n'),
);

it.each([
  ['setup', 1],
  ['the-run-command', 2],
  ['The run command!', 2],
  ['setup-1', 3],
  ['cafe\u0301', 4],
  ['Old_Name', 5],
  ['raw-heading', 6],
  ['', 0],
  ['code', null],
])('finds the anchor %j at line %j', (anchor, expectedLine) => {
  expect(findAnchorLine(model, [], anchor)).toBe(expectedLine);
});
