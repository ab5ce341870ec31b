import { formatShortCount } from '../numbers';

test.each([
  [999_999, '999,999'],
  [1_000_000, '1M'],
  [1_234_567, '1.2M'],
])('formatShortCount(%d) is %s', (count, expected) => {
  expect(formatShortCount(count)).toBe(expected);
});
