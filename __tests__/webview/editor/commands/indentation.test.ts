import { applyCommands } from '../../../../test/TestEditor';
import { editorCommands } from '../../../../webview/editor/commands/editorCommands';

describe('indentLines', () => {
  it.each([
    ['nests under a bullet', '- a\n- b‸', '- a\n  - b‸'],
    ['nests under a task', '- [ ] a\n- [ ] ‸', '- [ ] a\n  - [ ] ‸'],
    [
      'renumbers only the moved item',
      '10. a\n11. b‸\n12. c',
      '10. a\n    1. b‸\n12. c',
    ],
    ['joins a nested list', '1. a\n\t1. b\n2. c‸', '1. a\n\t1. b\n\t2. c‸'],
    ['keeps to tabs', '- a\n\t- b\n\t- c‸', '- a\n\t- b\n\t\t- c‸'],
    [
      'moves nested lines along',
      '- a\n- b‸\n  - c\n\n  d\n- e',
      '- a\n  - b‸\n    - c\n\n    d\n- e',
    ],
    ['moves each selected item', '- a\n- «b\n- c»', '- a\n  - «b\n  - c»'],
    ['works inside a quote', '> - a\n> - b‸', '> - a\n>   - b‸'],
    [
      'keeps the tabs of nested code',
      '- a\n- b‸\n  ```\n  \tc\n  > d\n  ```',
      '- a\n  - b‸\n    ```\n    \tc\n    > d\n    ```',
    ],
    ['indents a line of code', '```\na‸\n```', '```\n  a‸\n```'],
  ])('%s', (_name, input, expected) => {
    expect(applyCommands(input, editorCommands.indentLines)).toBe(expected);
  });

  it.each(['a‸', '- a‸', '- a\n  - b‸'])(
    'cannot turn %j into a code block',
    input => {
      expect(applyCommands(input, editorCommands.indentLines)).toBe(input);
    },
  );
});

describe('outdentLines', () => {
  it.each([
    ['moves to the level of the parent', '- a\n    - b‸', '- a\n- b‸'],
    ['numbers on from the parent', '3. a\n   1. b‸\n4. c', '3. a\n4. b‸\n4. c'],
    ['moves nested lines along', '- a\n\t- b‸\n\t\t- c', '- a\n- b‸\n\t- c'],
    [
      'handles tabs mixed with spaces',
      '- a\n  - b‸\n\t- c',
      '- a\n- b‸\n  - c',
    ],
    ['leaves a top-level item alone', '- a‸', '- a‸'],
  ])('%s', (_name, input, expected) => {
    expect(applyCommands(input, editorCommands.outdentLines)).toBe(expected);
  });
});
