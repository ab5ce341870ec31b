import { getColumnIndex, getScrollVelocity } from '../boardGeometry';

const BOARD_WIDTH = 390;

it.each([
  [0, 0],
  [288, 0],
  [298, 1],
  [5000, 4],
])('puts contentX=%d in column %d', (contentX, expected) => {
  expect(getColumnIndex(contentX, BOARD_WIDTH)).toBe(expected);
});

it('scrolls backward when a card is dragged to the left edge', () => {
  expect(getScrollVelocity(10, -100, BOARD_WIDTH)).toBeLessThan(0);
});

it('does not scroll when a card lifted at the left edge moves right', () => {
  expect(getScrollVelocity(30, 5, BOARD_WIDTH)).toBe(0);
});
