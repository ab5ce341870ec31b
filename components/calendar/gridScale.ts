import { MINUTES_PER_HOUR } from '@/utils/dates';

export type AgendaView = 'day' | 'week';

export interface GridScale {
  hourHeight: number;
  /** The width of the hour labels. */
  gutterWidth: number;
  rightInset: number;
  /** The length of one pressable cell of free time. */
  cellMinutes: number;
  isCompact: boolean;
}

export const GRID_SCALES: Record<AgendaView, GridScale> = {
  day: { hourHeight: 88, gutterWidth: 62, rightInset: 15, cellMinutes: 30, isCompact: false },
  week: { hourHeight: 64, gutterWidth: 48, rightInset: 0, cellMinutes: 60, isCompact: true },
};

export function getGridOffset(minutes: number, { hourHeight }: GridScale): number {
  return (minutes / MINUTES_PER_HOUR) * hourHeight;
}
