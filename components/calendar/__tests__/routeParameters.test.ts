import { parseDayParameter, parseTimeParameter } from '../routeParameters';

it.each([undefined, 'tomorrow', '2027-02-30', '9999-01-01'])('ignores the day %p', (parameter) => {
  expect(parseDayParameter(parameter)).toBeNull();
});

it.each([undefined, 'noon', '24:00', '09:60'])('ignores the time %p', (parameter) => {
  expect(parseTimeParameter(parameter)).toBeNull();
});
