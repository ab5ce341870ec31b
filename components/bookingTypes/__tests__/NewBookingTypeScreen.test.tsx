import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/jest/renderScreen';

import { NewBookingTypeScreen } from '../NewBookingTypeScreen';

async function renderForm(workspace = {}) {
  const { server } = await renderScreen(<NewBookingTypeScreen />, {
    workspace,
    mockApi: (server) => {
      server.onGet(/forms/).reply(200, { items: [], nextCursor: null });
      server.onPost(/slot-preview/).reply(200, { items: [{ startAt: '2027-01-12T16:15:00Z' }] });
      server.onPost(/booking-types$/).reply(201, {});
    },
  });
  await screen.findByText('11:15 AM');
  return server;
}

it('saves the price in minor units', async () => {
  const server = await renderForm();

  fireEvent.changeText(screen.getByLabelText('Price'), '19,99');
  fireEvent.press(screen.getByText('Save'));

  await screen.findByText(/^route: \/booking-type\//);
  expect(
    JSON.parse(server.history.post.find(({ url }) => url === '/booking-types')?.data),
  ).toMatchObject({ priceMinor: 1999 });
});

it('asks for a payment account once there is a price', async () => {
  await renderForm({ paymentAccountId: null });

  fireEvent.changeText(screen.getByLabelText('Price'), '150');

  expect(await screen.findByText(/until you connect a payment account/)).toBeOnTheScreen();
});

it('refuses a video link that is not a URL', async () => {
  await renderForm();

  fireEvent.changeText(screen.getByLabelText('Video link'), 'my room');
  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText(/Paste the whole link/)).toBeOnTheScreen();
});

it('shows an unset daily limit as "No limit"', async () => {
  await renderForm();

  expect(screen.getByRole('button', { name: /: No limit$/ })).toBeOnTheScreen();
});
