import { screen, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderScreen } from '@/jest/renderScreen';
import type { BusyTime } from '@/services/api/generated';

import { Agenda } from '../Agenda';

const DAY = '2027-01-12';
// A past week has no pressable free time, which keeps the tree small.
const NOW = new Date('2027-02-01T12:00:00Z');

function buildTimeOff(label: string, start: string, end: string): BusyTime {
  return {
    id: label,
    source: 'time_off',
    label,
    startAt: `${DAY}T${start}:00-05:00`,
    endAt: `${DAY}T${end}:00-05:00`,
  };
}

async function renderWeek(width: number, busyTimes: BusyTime[]) {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale: 1 } });
  const onDayChange = jest.fn();
  const query = { data: { appointments: [], busyTimes }, error: null, refetch: jest.fn() };
  await renderScreen(
    <Agenda view="week" query={query} day="2027-01-11" now={NOW} onDayChange={onDayChange} />,
  );
  return onDayChange;
}

it('gives a 10-minute entry in the week grid a 44-point press target', async () => {
  await renderWeek(390, [buildTimeOff('Errand', '09:00', '09:10')]);

  expect(screen.getByLabelText(/Errand/)).toHaveStyle({ height: 44 });
});

it('opens the day of overlapping entries in the week grid', async () => {
  const onDayChange = await renderWeek(390, [
    buildTimeOff('Errand', '09:00', '10:00'),
    buildTimeOff('Dentist', '09:30', '10:30'),
  ]);

  await userEvent.press(screen.getByLabelText(/Errand.*Dentist/));

  expect(onDayChange).toHaveBeenCalledWith(DAY);
});

it('lists the week with times on a narrow screen', async () => {
  await renderWeek(320, [buildTimeOff('Errand', '09:00', '10:00')]);

  expect(screen.getByText('9–10 AM')).toBeOnTheScreen();
});
