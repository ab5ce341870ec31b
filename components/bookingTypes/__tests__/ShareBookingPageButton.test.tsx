import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '@/jest/renderScreen';

import { ShareBookingPageButton } from '../ShareBookingPageButton';

it('leads to a new booking type while the page has nothing to book', async () => {
  await renderScreen(<ShareBookingPageButton />, {
    mockApi: (api) => {
      api.onGet(/booking-page/).reply(200, { url: 'https://example.com/book' });
      api.onGet(/booking-types/).reply(200, { items: [], nextCursor: null });
    },
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Share your booking page' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Set them now' }));

  expect(await screen.findByText('route: /booking-type/new')).toBeOnTheScreen();
});
