import {
  buildTimeOffRange,
  buildTimeOffValues,
  createAllDayValues,
  createOneHourValues,
  formatTimeOffRange,
} from '../timeOffValues';

const TIME_ZONE = 'America/New_York';

it('covers the 23 hours of a day on which clocks go forward', () => {
  expect(buildTimeOffRange(createAllDayValues('2027-03-14'), TIME_ZONE)).toEqual({
    startAt: '2027-03-14T05:00:00.000Z',
    endAt: '2027-03-15T04:00:00.000Z',
  });
});

it('reads a range of whole days back with its inclusive last day', () => {
  const values = createAllDayValues('2027-01-26', '2027-01-28');

  expect(buildTimeOffValues(buildTimeOffRange(values, TIME_ZONE), TIME_ZONE)).toEqual(values);
});

it.each([
  ['Jan 26', createAllDayValues('2027-01-26')],
  ['Dec 30 – Jan 2, 2028', createAllDayValues('2027-12-30', '2028-01-02')],
  ['Jan 26, 1:00 PM – 2:00 PM', createOneHourValues('2027-01-26', '13:00', TIME_ZONE)],
  ['Jan 26, 11:30 PM – Jan 27, 12:30 AM', createOneHourValues('2027-01-26', '23:30', TIME_ZONE)],
])('formats a range as "%s"', (expected, values) => {
  const range = buildTimeOffRange(values, TIME_ZONE);

  expect(formatTimeOffRange(range, TIME_ZONE, new Date('2027-01-11T14:00:00Z'))).toBe(expected);
});
