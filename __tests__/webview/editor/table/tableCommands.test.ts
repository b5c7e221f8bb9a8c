/** @jest-environment jsdom */
import { TABLE_COMMANDS } from '../../../../src/bridge/formattingApi';
import { TableEditor } from '../../../../test/TableEditor';
import { tableCommands } from '../../../../webview/editor/table/tableCommands';
import { tableGrid } from '../../../../webview/editor/table/tableGrid';

const HEAD = '| a | b |\n|---|---|\n';

describe.each([
  ['plain', []],
  ['rich', tableGrid],
])('in %s mode', (_modeName, mode) => {
  function runCommand(command, markedText) {
    const editor = new TableEditor(markedText, mode);
    tableCommands[command](editor.view);
    return editor;
  }

  it.each`
    command                 | behavior                      | text                        | expectedText
    ${'insertRowBelow'}     | ${'keeps the column'}         | ${`${HEAD}| 1 | 2^ |`}      | ${`${HEAD}| 1 | 2 |\n|  | ^ |`}
    ${'insertRowBelow'}     | ${'skips the delimiter row'}  | ${'|a^|\n|-|'}              | ${'|a|\n|-|\n| ^ |'}
    ${'insertRowBelow'}     | ${'stays in a quote'}         | ${'> |a^|\n> |-|'}          | ${'> |a|\n> |-|\n> | ^ |'}
    ${'insertRowBelow'}     | ${'stays in a list item'}     | ${'- |a^|\n  |-|'}          | ${'- |a|\n  |-|\n  | ^ |'}
    ${'insertRowAbove'}     | ${'adds a body row'}          | ${'|a|\n|-|\n|1^|'}         | ${'|a|\n|-|\n| ^ |\n|1|'}
    ${'insertRowAbove'}     | ${'adds a header'}            | ${'|a^|\n|-|'}              | ${'| ^ |\n|-|\n|a|'}
    ${'deleteRow'}          | ${'selects the next row'}     | ${'|a|\n|-|\n|1^|\n|2|'}    | ${'|a|\n|-|\n|2^|'}
    ${'deleteRow'}          | ${'selects the row above'}    | ${'|a|\n|-|\n|1^|\n'}       | ${'|a^|\n|-|\n'}
    ${'deleteRow'}          | ${'promotes a short row'}     | ${'|a^|b|\n|-|-|\n|1|'}     | ${'|1^|  |\n|-|-|'}
    ${'deleteRow'}          | ${'promotes a long row'}      | ${'|a^|\n|-|\n|1|2|'}       | ${'|1^|2|\n|-| --- |'}
    ${'deleteRow'}          | ${'deletes a lone header'}    | ${'|a^|\n|-|'}              | ${'^'}
    ${'deleteTable'}        | ${'keeps the text around it'} | ${'x\n\n|a^|\n|-|\n\ny'}    | ${'x\n\n^\n\ny'}
    ${'insertColumnAfter'}  | ${'adds a cell to each row'}  | ${'|a|\n|-|\n|1^|'}         | ${'|a|  |\n|-| --- |\n|1| ^ |'}
    ${'insertColumnAfter'}  | ${'skips a short row'}        | ${'|a|b^|\n|-|-|\n|1|'}     | ${'|a|b| ^ |\n|-|-| --- |\n|1|'}
    ${'insertColumnBefore'} | ${'adds outer pipes'}         | ${'a^|b\n-|-'}              | ${'| ^ | a|b |\n| --- | -|- |'}
    ${'deleteColumn'}       | ${'keeps excess cells'}       | ${'|a^|b|\n|-|-|\n|1|2|3|'} | ${'|b^|\n|-|\n|2|3|'}
    ${'deleteColumn'}       | ${'adds outer pipes'}         | ${'a|b^\n-|-\n1|2'}         | ${'| a^|\n| -|\n| 1|'}
    ${'deleteColumn'}       | ${'deletes a lone column'}    | ${'|a^|\n|-|\n|1|'}         | ${'^'}
    ${'alignLeft'}          | ${'keeps the width'}          | ${'|a^|\n| ---: |'}         | ${'|a^|\n| :--- |'}
    ${'alignCenter'}        | ${'keeps one dash'}           | ${'|a^|\n|-|'}              | ${'|a^|\n|:-:|'}
    ${'alignRight'}         | ${'changes one column'}       | ${'|a|b^|\n|---|---|'}      | ${'|a|b^|\n|---|--:|'}
    ${'selectNextCell'}     | ${'moves right'}              | ${`${HEAD}| 1^ | 2 |`}      | ${`${HEAD}| 1 | 2^ |`}
    ${'selectNextCell'}     | ${'wraps to the next row'}    | ${'|a^|\n|-|\n|1|'}         | ${'|a|\n|-|\n|1^|'}
    ${'selectNextCell'}     | ${'adds a missing cell'}      | ${`${HEAD}| 1^ |`}          | ${`${HEAD}| 1 | ^ |`}
    ${'selectNextCell'}     | ${'adds a row at the end'}    | ${`${HEAD}| 1 | 2^ |`}      | ${`${HEAD}| 1 | 2 |\n| ^ |  |`}
    ${'exitTable'}          | ${'works at the file end'}    | ${'|a^|\n|-|'}              | ${'|a|\n|-|\n\n^'}
    ${'exitTable'}          | ${'reuses a final newline'}   | ${'|a^|\n|-|\n'}            | ${'|a|\n|-|\n\n^'}
    ${'exitTable'}          | ${'separates the next block'} | ${'|a^|\n|-|\n\nx'}         | ${'|a|\n|-|\n\n^\n\nx'}
    ${'exitTable'}          | ${'reuses blank lines'}       | ${'|a^|\n|-|\n\n\n\nx'}     | ${'|a|\n|-|\n\n^\n\nx'}
    ${'exitTable'}          | ${'stays in a quote'}         | ${'> |a^|\n> |-|'}          | ${'> |a|\n> |-|\n>\n> ^'}
  `('$command $behavior', ({ command, text, expectedText }) => {
    expect(runCommand(command, text).markedText).toBe(expectedText);
  });

  it.each(TABLE_COMMANDS)('%s does nothing outside a table', command => {
    expect(runCommand(command, `a | b^\n\n${HEAD}`).markedText).toBe(
      `a | b^\n\n${HEAD}`,
    );
  });

  it.each(TABLE_COMMANDS)('%s is one undo step', command => {
    const editor = runCommand(command, `${HEAD}| 1 | 2^ |`);

    editor.pressKey('Ctrl-z');

    expect(editor.markedText).toBe(`${HEAD}| 1 | 2^ |`);
  });
});
