import {
  createDefaultRange,
  findRangeError,
  groupOpenDays,
  proposeNextRange,
  setDayRanges,
} from '../weeklyHours';

function createMondayRange(start: string, end: string) {
  return { day: 1, start, end };
}

it('replaces the hours of the target days when copying', () => {
  const monday = createMondayRange('10:00', '12:00');

  expect(setDayRanges([monday, createDefaultRange(2)], [2], [monday])).toEqual([
    monday,
    { ...monday, day: 2 },
  ]);
});

it.each([
  ['17:00', createMondayRange('18:00', '19:00')],
  ['22:30', createMondayRange('23:30', '24:00')],
  ['23:00', null],
])('proposes a range that fits in the day after one that ends at %s', (end, expected) => {
  expect(proposeNextRange(createMondayRange('09:00', end))).toEqual(expected);
});

it.each([
  ['17:00', '24:00', null],
  ['16:00', '18:00', 'hours_overlap'],
  ['19:00', '18:00', 'end_not_after_start'],
])('checks a second range from %s to %s', (start, end, expected) => {
  expect(findRangeError([createDefaultRange(1), createMondayRange(start, end)])).toBe(expected);
});

it('does not group equal days across a closed day', () => {
  expect(groupOpenDays([1, 2, 4].map(createDefaultRange))).toMatchObject([
    { firstDay: 1, lastDay: 2 },
    { firstDay: 4, lastDay: 4 },
  ]);
});

it('labels the end of the day as 12:00 AM', () => {
  expect(groupOpenDays([createMondayRange('20:00', '24:00')])[0].rangeLabels).toEqual([
    '8:00 PM – 12:00 AM',
  ]);
});
