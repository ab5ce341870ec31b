import type { LessonSummary, ModuleOutline } from '@/services/api/generated';
import { moveItem } from '@/utils/moveItem';

/** One row of the outline: a module's heading, or a lesson of the closest heading above it. */
export type OutlineRow = ModuleOutline | LessonSummary;

export function isModule(row: OutlineRow): row is ModuleOutline {
  return 'lessons' in row;
}

export function flattenOutline(modules: ModuleOutline[]): OutlineRow[] {
  return modules.flatMap((courseModule) => [courseModule, ...courseModule.lessons]);
}

/** The inverse of flattenOutline. The first of `rows` must be a module. */
export function groupOutline(rows: OutlineRow[]): ModuleOutline[] {
  const modules: ModuleOutline[] = [];
  for (const row of rows) {
    if (isModule(row)) modules.push({ ...row, lessons: [] });
    else modules.at(-1)?.lessons.push(row);
  }
  return modules;
}

/**
 * Returns `modules` with `row` one position up or down, or null if it is at that end. A module
 * takes its lessons along, and a lesson crosses into the adjacent module.
 */
export function shiftRow(
  modules: ModuleOutline[],
  row: OutlineRow,
  offset: -1 | 1,
): ModuleOutline[] | null {
  if (isModule(row)) return shiftItem(modules, row.id, offset, 0);
  const rows = shiftItem(flattenOutline(modules), row.id, offset, 1);
  return rows && groupOutline(rows);
}

function shiftItem<Item extends OutlineRow>(
  items: Item[],
  id: string,
  offset: number,
  minIndex: number,
): Item[] | null {
  const fromIndex = items.findIndex((item) => item.id === id);
  const toIndex = fromIndex + offset;
  return toIndex >= minIndex && toIndex < items.length ? moveItem(items, fromIndex, toIndex) : null;
}
