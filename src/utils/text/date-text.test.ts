import { formatRelativeDate } from './date-text';

test.each([
  [new Date(2027, 2, 1, 9, 5), 'Today, 09:05'],
  [new Date(2027, 1, 28, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 5), '5 Jan'],
  [new Date(2026, 11, 31), '31 Dec 2026'],
])('on 1 March 2027, %s reads "%s"', (date, text) => {
  expect(formatRelativeDate(date.getTime(), new Date(2027, 2, 1, 12))).toBe(text);
});
