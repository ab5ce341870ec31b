import { formatAge, formatDateTime, getZonedInstant } from '../dates';

it.each([
  ['2027-11-05', '2027-11-05T13:00:00.000Z'],
  ['2027-11-08', '2027-11-08T14:00:00.000Z'],
])('converts 09:00 in New York on %s to %s', (day, expected) => {
  expect(getZonedInstant(day, '09:00', 'America/New_York').toISOString()).toBe(expected);
});

it('formats an instant in the given time zone', () => {
  expect(formatDateTime('2027-02-16T22:00:00Z', 'Australia/Melbourne')).toBe(
    'Wed, Feb 17 · 9:00 AM',
  );
});

it.each([
  ['2027-01-12T11:56:00Z', '4 min'],
  ['2027-01-10T11:00:00Z', '2 d'],
  ['2027-01-04T12:00:00Z', 'Jan 4'],
  ['2026-12-02T12:00:00Z', 'Dec 2, 2026'],
])('formats the age of %s as %s', (instant, expected) => {
  expect(formatAge(instant, 'UTC', '2027-01-12T12:00:00Z')).toBe(expected);
});
