import { STAGES } from '@/utils/stages';

export const BOARD_GUTTER = 16;
export const COLUMN_GAP = 8;
/** The distance from a column's edge to its cards. */
export const COLUMN_INSET = 8;
const COLUMN_COUNT = STAGES.length;
const COLUMN_WIDTH_RATIO = 0.7;
const MIN_COLUMN_WIDTH = 240;
const MAX_COLUMN_WIDTH = 300;
const EDGE_WIDTH = 56;
const MAX_SCROLL_POINTS_PER_MS = 0.7;

/** Leaves part of the next column in view, as a sign that the board scrolls. */
export function getColumnWidth(boardWidth: number): number {
  'worklet';
  const width = Math.round(boardWidth * COLUMN_WIDTH_RATIO);
  return Math.min(Math.max(width, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH);
}

export function getColumnStride(boardWidth: number): number {
  'worklet';
  return getColumnWidth(boardWidth) + COLUMN_GAP;
}

export function getMaxScrollOffset(boardWidth: number): number {
  'worklet';
  const contentWidth = COLUMN_COUNT * getColumnStride(boardWidth) - COLUMN_GAP + 2 * BOARD_GUTTER;
  return Math.max(contentWidth - boardWidth, 0);
}

/** Returns the index of the column nearest to `contentX`, which includes the scroll offset. */
export function getColumnIndex(contentX: number, boardWidth: number): number {
  'worklet';
  const index = Math.floor(
    (contentX - BOARD_GUTTER + COLUMN_GAP / 2) / getColumnStride(boardWidth),
  );
  return Math.min(Math.max(index, 0), COLUMN_COUNT - 1);
}

/**
 * Returns the auto-scroll velocity in points per millisecond, which grows toward each edge. A card
 * that is lifted near an edge scrolls the board only once `translationX` points at that edge.
 */
export function getScrollVelocity(
  pointerX: number,
  translationX: number,
  boardWidth: number,
): number {
  'worklet';
  const edgeDistance = translationX > 0 ? boardWidth - pointerX : pointerX;
  const edgeProximity = Math.min(Math.max(1 - edgeDistance / EDGE_WIDTH, 0), 1);
  return Math.sign(translationX) * edgeProximity * MAX_SCROLL_POINTS_PER_MS;
}
