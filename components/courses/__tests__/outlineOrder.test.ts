import type { LessonSummary, ModuleOutline } from '@/services/api/generated';

import { shiftRow } from '../outlineOrder';

function buildLesson(id: string): LessonSummary {
  return { id, title: id, format: 'reading', durationMin: null, isPublished: true };
}

function listLessonIds(modules: ModuleOutline[] | null) {
  return modules?.map(({ lessons }) => lessons.map(({ id }) => id));
}

const FIRST_MODULE = { id: 'm1', title: 'First', lessons: ['a', 'b'].map(buildLesson) };
const SECOND_MODULE = { id: 'm2', title: 'Second', lessons: [buildLesson('c')] };
const MODULES = [FIRST_MODULE, SECOND_MODULE];

it('moves a lesson within its module', () => {
  expect(listLessonIds(shiftRow(MODULES, buildLesson('a'), 1))).toEqual([['b', 'a'], ['c']]);
});

it('moves the last lesson of a module into the next module', () => {
  expect(listLessonIds(shiftRow(MODULES, buildLesson('b'), 1))).toEqual([['a'], ['b', 'c']]);
});

it('moves a module with its lessons', () => {
  expect(listLessonIds(shiftRow(MODULES, SECOND_MODULE, -1))).toEqual([['c'], ['a', 'b']]);
});

it('returns null for moving the first lesson up', () => {
  expect(shiftRow(MODULES, buildLesson('a'), -1)).toBeNull();
});

it('returns null for moving the last module down', () => {
  expect(shiftRow(MODULES, SECOND_MODULE, 1)).toBeNull();
});
