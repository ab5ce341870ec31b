import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '@/jest/renderScreen';

import { TimeOffForm } from '../TimeOffForm';
import { createAllDayValues } from '../timeOffValues';

it('refuses time off that has already ended', async () => {
  const initialValues = { ...createAllDayValues('2020-01-13'), label: '' };
  await renderScreen(
    <TimeOffForm title="Add time off" initialValues={initialValues} onSave={jest.fn()} />,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('This time has already passed.')).toBeOnTheScreen();
});
