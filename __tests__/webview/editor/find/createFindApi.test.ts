import { undo } from '@codemirror/commands';
import { TestEditor } from '../../../../test/TestEditor';
import { createFindApi } from '../../../../webview/editor/find/createFindApi';
import {
  getFindStatus,
  matchIndexField,
} from '../../../../webview/editor/find/findState';

function createQuery(text) {
  return { text, isCaseSensitive: false, isWholeWord: false };
}

function startFind(markedText, queryText) {
  const editor = new TestEditor(markedText, [matchIndexField]);
  const find = createFindApi(editor);
  find.setFindQuery(createQuery(queryText));
  return { editor, find };
}

describe('a query', () => {
  it('selects the first match from the caret on', () => {
    const { editor } = startFind('ab ‸c ab ab', 'ab');

    expect(editor.markedText).toBe('ab c «ab» ab');
  });

  it('stays on its match while it grows', () => {
    const { editor, find } = startFind('ab ab', 'a');

    find.setFindQuery(createQuery('ab'));

    expect(editor.markedText).toBe('«ab» ab');
  });

  it('deselects a match that it outgrows', () => {
    const { editor, find } = startFind('c ab', 'a');

    find.setFindQuery(createQuery('ax'));

    expect(editor.markedText).toBe('c ‸ab');
  });

  it.each([
    ['a «b c»', 'b c'],
    ['«a\nb»', ''],
  ])('is suggested from the selection in %j', (input, expectedQuery) => {
    expect(createFindApi(new TestEditor(input)).getSuggestedQuery()).toBe(
      expectedQuery,
    );
  });
});

describe('the status', () => {
  it.each([
    ['a', { matchNumber: 2, matchCount: 3 }],
    ['x', { matchNumber: 0, matchCount: 0 }],
  ])('numbers the current match of %j', (query, expectedStatus) => {
    const { editor } = startFind('a ‸a a', query);

    expect(getFindStatus(editor.state)).toEqual(expectedStatus);
  });

  it('follows edits', () => {
    const { editor } = startFind('a', 'a');

    editor.dispatch({ changes: { from: 1, insert: ' a' } });

    expect(getFindStatus(editor.state).matchCount).toBe(2);
  });
});

it.each([
  ['next', '‸a a a', 'a «a» a'],
  ['next', 'a a ‸a', '«a» a a'],
  ['previous', 'a a ‸a', 'a «a» a'],
  ['previous', '‸a a a', 'a a «a»'],
])('selects the %s match in %j', (direction, input, expected) => {
  const { editor, find } = startFind(input, 'a');

  find.selectMatch(direction);

  expect(editor.markedText).toBe(expected);
});

describe('replaceMatch', () => {
  it('moves past a replacement that contains the query', () => {
    const { editor, find } = startFind('a b a', 'a');

    find.replaceMatch('aa');

    expect(editor.markedText).toBe('aa b «a»');
  });

  it('only selects a match when the user has selected other text', () => {
    const { editor, find } = startFind('a b a', 'a');
    editor.dispatch({ selection: { anchor: 2, head: 3 } });

    find.replaceMatch('x');

    expect(editor.markedText).toBe('a b «a»');
  });
});

describe('replaceAllMatches', () => {
  it('inserts the replacement literally', () => {
    const { editor, find } = startFind('a\nA', 'a');

    find.replaceAllMatches('$&\\n');

    expect(editor.text).toBe('$&\\n\n$&\\n');
  });

  it('keeps the text between the matches of a line', () => {
    const { editor, find } = startFind('a e\u0301 aa.\nb a', 'a');

    find.replaceAllMatches('');

    expect(editor.text).toBe(' e\u0301 .\nb ');
  });

  it('returns the count', () => {
    expect(startFind('a a\na', 'a').find.replaceAllMatches('aa')).toBe(3);
  });

  it('is one undo step, apart from the typing before it', () => {
    const { editor, find } = startFind('a\n', 'a');
    editor.dispatch({
      changes: { from: 2, insert: 'a' },
      userEvent: 'input.type',
    });
    find.replaceAllMatches('b');

    undo(editor);

    expect(editor.text).toBe('a\na');
  });
});
