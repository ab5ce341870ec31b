import type { ViewStyle } from 'react-native';

import { MINUTES_PER_HOUR } from '@/utils/dates';
import type { GridPosition } from '@/utils/timeGrid';

// The shortest block is half an hour, which this makes a 44-point press target.
const HOUR_HEIGHT = 88;
const BLOCK_GAP = 2;
const MIN_TWO_LINE_HEIGHT = 60;

export type AgendaView = 'day' | 'week';

export interface GridScale {
  /** The width of the hour labels. */
  gutterWidth: number;
  rightInset: number;
  /** The length of one pressable cell of free time. */
  cellMinutes: number;
  isCompact: boolean;
}

export const GRID_SCALES: Record<AgendaView, GridScale> = {
  day: { gutterWidth: 62, rightInset: 15, cellMinutes: 30, isCompact: false },
  week: { gutterWidth: 48, rightInset: 0, cellMinutes: 60, isCompact: true },
};

export function getGridOffset(minutes: number): number {
  return (minutes / MINUTES_PER_HOUR) * HOUR_HEIGHT;
}

/** Positions a block in a parent whose top edge is at `originMinute`. */
export function getBlockStyle(
  { startMinute, endMinute, laneIndex, laneCount }: GridPosition,
  originMinute = 0,
): ViewStyle {
  return {
    position: 'absolute',
    top: getGridOffset(startMinute - originMinute),
    height: getGridOffset(endMinute - startMinute),
    left: `${(100 * laneIndex) / laneCount}%`,
    width: `${100 / laneCount}%`,
    paddingVertical: BLOCK_GAP,
    paddingHorizontal: BLOCK_GAP / 2,
  };
}

export function canFitTwoLines({ startMinute, endMinute }: GridPosition): boolean {
  return getGridOffset(endMinute - startMinute) >= MIN_TWO_LINE_HEIGHT;
}
