import { applyTextChanges } from '../../../../src/text/textChange';
import {
  EMPTY_MODEL,
  updateModel,
} from '../../../../webview/renderer/model/documentModel';
import { createLineMapper } from '../../../../webview/shared/lineMapping';
import {
  createSortChange,
  mapSorts,
} from '../../../../webview/renderer/tables/tableSorts';

const SORT = { tableIndex: 0, column: 0, direction: 'asc' };
const TABLE = '| n |\n|---|\n| 2 |\n| 1 |\n';

const createModel = (text: string) => updateModel(EMPTY_MODEL, text);

describe('createSortChange', () => {
  it.each([
    ['in a quote', '> | n |\n> |---|\n', '>| 2 |', '> |1|  '],
    ['in a list', '- a\n\n  | n |\n  |---|\n', '  | 2 |', '  | 1 | extra |'],
    ['by their displayed text', '| n |\n|---|\n', '| **b** |', '| [a](z.md) |'],
  ])('moves whole rows %s', (_name, header, firstRow, secondRow) => {
    const text = `Intro\n\n${header}${firstRow}\n${secondRow}`;

    const change = createSortChange(createModel(text), SORT);

    expect(applyTextChanges(text, [change])).toBe(
      `Intro\n\n${header}${secondRow}\n${firstRow}`,
    );
  });

  it('changes nothing when the rows are already in order', () => {
    expect(
      createSortChange(createModel(TABLE), { ...SORT, direction: 'desc' }),
    ).toBeNull();
  });
});

describe('mapSorts', () => {
  function mapSort(oldText: string, newText: string) {
    return mapSorts(
      [SORT],
      createModel(oldText),
      createModel(newText),
      createLineMapper(oldText, newText),
    );
  }

  it.each([
    ['text is inserted above', `Intro\n\n${TABLE}`, 0, 0],
    [
      'a table with the same header is inserted above',
      `| n |\n|---|\n| 7 |\n\n${TABLE}`,
      1,
      0,
    ],
    ['a table is appended', `${TABLE}\n${TABLE}`, 0, 0],
    ['the text changes on both sides', `| m |\n|---|\n\n${TABLE}\nEnd`, 1, 0],
    ['a row is added', `${TABLE}| 3 |\n`, 0, 0],
    ['the column is renamed', TABLE.replace('n', 'count'), 0, 0],
    ['a column is inserted', '| a | n |\n|-|-|\n| x | 2 |\n| y | 1 |\n', 0, 1],
  ])('keeps the sort when %s', (_name, newText, tableIndex, column) => {
    expect(mapSort(TABLE, newText)).toEqual([{ ...SORT, tableIndex, column }]);
  });

  it('drops the sort of a deleted table', () => {
    const otherTable = '| other |\n|-|\n| 5 |\n';

    expect(mapSort(`${TABLE}\n${otherTable}`, otherTable)).toEqual([]);
  });
});
