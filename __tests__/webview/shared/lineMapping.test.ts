import { createLineMapper } from '../../../webview/shared/lineMapping';

const TEXT = 'one\ntwo\nthree\nfour\n';

it.each([
  ['lines are inserted above', `a\nb\n${TEXT}`, 4.5],
  ['a line is inserted directly above', 'one\ntwo\nnew\nthree\nfour\n', 3.5],
  ['a line is deleted above', 'two\nthree\nfour\n', 1.5],
  ['the line itself is edited', 'one\ntwo\nthr!ee\nfour\n', 2.5],
  ['lines are appended', `${TEXT}five\n`, 2.5],
  ['both ends change', `a\n${TEXT}b`, 3.5],
  ['the change is too large to diff', `${'a\n'.repeat(2000)}${TEXT}b`, 2002.5],
])('follows a line when %s', (_name, newText, expectedLine) => {
  expect(createLineMapper(TEXT, newText)(2.5)).toBe(expectedLine);
});
