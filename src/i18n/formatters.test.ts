import { createFormatters, formatDuration, formatPosition } from './formatters';

test.each([
  [192.9, '3:12'],
  [3792, '1:03:12'],
])('formatDuration(%d) is %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test('formatPosition carries a rounded tenth into the minutes', () => {
  expect(formatPosition(59.96)).toBe('1:00.0');
});

test('German numbers have a decimal comma', () => {
  expect(createFormatters('de').formatSigned(-8.5, 1)).toBe('−8,5');
});

test('a value that rounds to zero has no sign', () => {
  expect(createFormatters('en').formatCents(-0.3)).toBe('0¢');
});
