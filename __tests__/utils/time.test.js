import {formatDay} from '../../src/utils/time';

const NOW = new Date(2027, 0, 8, 0, 30).getTime();

it('calls the same local day "today"', () => {
  expect(formatDay(new Date(2027, 0, 8, 0, 5), NOW)).toBe('today');
});

it('calls the previous local day "yesterday", even an hour ago', () => {
  expect(formatDay(new Date(2027, 0, 7, 23, 30), NOW)).toBe('yesterday');
});

it('includes the year of a date in another year', () => {
  expect(formatDay(new Date(2026, 11, 24), NOW)).toContain('2026');
});
