import { formatDay, formatShortDate } from '../../src/utils/format';

const NOW = Date.parse('2027-01-09T09:41');

it.each([
  ['2027-01-09T09:38', '9:38'],
  ['2027-01-04T23:00', 'Mon'],
  ['2027-01-02T23:00', 'Jan 2'],
  ['2026-12-24T12:00', 'Dec 24, 2026'],
])('shortens %s to %s', (isoDate, expectedText) => {
  expect(formatShortDate(Date.parse(isoDate), NOW)).toBe(expectedText);
});

it.each([
  ['2027-01-09T00:00', 'Today'],
  ['2027-01-08T23:59', 'Yesterday'],
  ['2027-01-04T12:00', 'Mon, Jan 4'],
])('names the day of %s as %s', (isoDate, expectedText) => {
  expect(formatDay(Date.parse(isoDate), NOW)).toBe(expectedText);
});
