import { getLocalDay, getWallTime, type Instant, MINUTES_PER_DAY, MINUTES_PER_HOUR } from './dates';

// A shorter entry is drawn this long, so that its label fits.
const MIN_BLOCK_MINUTES = 30;

interface TimeSpan {
  startAt: string;
  endAt: string;
}

/** A position in one day's column. Overlapping blocks share the width in lanes. */
export interface GridPosition {
  startMinute: number;
  endMinute: number;
  laneIndex: number;
  laneCount: number;
}

export interface GridBlock<Entry> extends GridPosition {
  entry: Entry;
}

/** Returns the wall-clock minute of `instant` on `day`: 0 before that day, and 1440 after it. */
export function getMinuteOfDay(instant: Instant, day: string, timeZone: string): number {
  const localDay = getLocalDay(instant, timeZone);
  if (localDay !== day) return localDay < day ? 0 : MINUTES_PER_DAY;
  const [hour, minute] = getWallTime(instant, timeZone).split(':');
  return Number(hour) * MINUTES_PER_HOUR + Number(minute);
}

/** Returns "09:30" for 570. */
export function formatMinuteOfDay(minute: number): string {
  return [Math.floor(minute / MINUTES_PER_HOUR), minute % MINUTES_PER_HOUR]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Positions the entries that overlap `day`, earliest first. */
export function layOutDay<Entry extends TimeSpan>(
  entries: Entry[],
  day: string,
  timeZone: string,
): GridBlock<Entry>[] {
  const blocks = entries
    .flatMap((entry) => createBlock(entry, day, timeZone) ?? [])
    .sort((a, b) => a.startMinute - b.startMinute);
  groupOverlappingBlocks(blocks).forEach(assignLanes);
  return blocks;
}

/** Returns the start minutes of the cells, each `stepMinutes` long, that no block overlaps. */
export function listFreeMinutes(blocks: GridPosition[], stepMinutes: number): number[] {
  return Array.from(
    { length: MINUTES_PER_DAY / stepMinutes },
    (_, index) => index * stepMinutes,
  ).filter(
    (minute) =>
      !blocks.some((block) => block.startMinute < minute + stepMinutes && block.endMinute > minute),
  );
}

function createBlock<Entry extends TimeSpan>(
  entry: Entry,
  day: string,
  timeZone: string,
): GridBlock<Entry> | null {
  const start = getMinuteOfDay(entry.startAt, day, timeZone);
  const end = getMinuteOfDay(entry.endAt, day, timeZone);
  if (start === MINUTES_PER_DAY || end === 0) return null;
  const startMinute = Math.min(start, MINUTES_PER_DAY - MIN_BLOCK_MINUTES);
  const endMinute = Math.max(end, startMinute + MIN_BLOCK_MINUTES);
  return { entry, startMinute, endMinute, laneIndex: 0, laneCount: 1 };
}

export function groupOverlappingBlocks<Block extends GridPosition>(
  sortedBlocks: Block[],
): Block[][] {
  const groups: Block[][] = [];
  for (const block of sortedBlocks) {
    const group = groups.at(-1);
    if (group?.some((other) => other.endMinute > block.startMinute)) group.push(block);
    else groups.push([block]);
  }
  return groups;
}

function assignLanes(group: GridPosition[]): void {
  const laneEndMinutes: number[] = [];
  for (const block of group) {
    const freeIndex = laneEndMinutes.findIndex((endMinute) => endMinute <= block.startMinute);
    block.laneIndex = freeIndex === -1 ? laneEndMinutes.length : freeIndex;
    laneEndMinutes[block.laneIndex] = block.endMinute;
  }
  for (const block of group) block.laneCount = laneEndMinutes.length;
}
