import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '@/jest/renderScreen';

import { StartTimeSection } from '../StartTimeSection';

it('offers the next open day when the selected day has no slot', async () => {
  const onDayChange = jest.fn();
  const items = [{ startAt: '2099-01-19T15:00:00Z', endAt: '2099-01-19T16:00:00Z' }];
  await renderScreen(
    <StartTimeSection
      title="When"
      day="2099-01-13"
      onDayChange={onDayChange}
      slotQuery={{ data: { items }, error: null, refetch: jest.fn() }}
      value=""
      onChange={jest.fn()}
    />,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Next: Mon, Jan 19' }));

  expect(onDayChange).toHaveBeenCalledWith('2099-01-19');
});
