import { layOutDay, listFreeMinutes } from '../timeGrid';
import { formatWeek, getWeekRange } from '../weeks';

const TIME_ZONE = 'America/New_York';
const DAY = '2027-01-12';

function createEntry(start: string, end: string) {
  return { startAt: `${DAY}T${start}:00-05:00`, endAt: `${DAY}T${end}:00-05:00` };
}

it('positions an entry by wall-clock time on a DST transition day', () => {
  const entry = { startAt: '2027-11-07T14:00:00Z', endAt: '2027-11-07T15:00:00Z' };

  expect(layOutDay([entry], '2027-11-07', TIME_ZONE)).toMatchObject([
    { startMinute: 540, endMinute: 600 },
  ]);
});

it('clips a multi-day entry to the day', () => {
  const entry = { startAt: '2027-01-10T12:00:00Z', endAt: '2027-01-14T12:00:00Z' };

  expect(layOutDay([entry], DAY, TIME_ZONE)).toMatchObject([{ startMinute: 0, endMinute: 1440 }]);
});

it('omits an entry that ends as the day begins', () => {
  const entry = { startAt: '2027-01-11T05:00:00Z', endAt: '2027-01-12T05:00:00Z' };

  expect(layOutDay([entry], DAY, TIME_ZONE)).toEqual([]);
});

it('splits only overlapping entries into lanes', () => {
  const entries = [
    createEntry('09:00', '10:00'),
    createEntry('09:30', '10:30'),
    createEntry('10:30', '11:00'),
  ];

  expect(layOutDay(entries, DAY, TIME_ZONE)).toMatchObject([
    { laneIndex: 0, laneCount: 2 },
    { laneIndex: 1, laneCount: 2 },
    { laneIndex: 0, laneCount: 1 },
  ]);
});

it('does not list a partly occupied cell as free', () => {
  const blocks = layOutDay([createEntry('01:45', '22:15')], DAY, TIME_ZONE);

  expect(listFreeMinutes(blocks, 60)).toEqual([0, 1380]);
});

it('bounds a week by local midnights across a DST transition', () => {
  expect(getWeekRange('2027-11-07', TIME_ZONE)).toEqual({
    from: '2027-11-01T04:00:00.000Z',
    to: '2027-11-08T05:00:00.000Z',
  });
});

it.each([
  ['2027-01-12', 'Jan 11 – 17'],
  ['2027-04-01', 'Mar 29 – Apr 4'],
])('formats the week of %s as %s', (day, expected) => {
  expect(formatWeek(day)).toBe(expected);
});
