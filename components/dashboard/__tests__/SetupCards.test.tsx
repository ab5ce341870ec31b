import { screen, userEvent } from '@testing-library/react-native';

import { browserFiles } from '@/dev/browser/browserFiles';
import { renderScreen } from '@/jest/renderScreen';

import { SetupCards } from '../SetupCards';

const SETUP = {
  hasContacts: false,
  hasFunnel: false,
  hasBookingType: false,
  hasPaymentAccount: false,
};

it('opens the review of the chosen file', async () => {
  const file = { name: 'clients.csv', byteCount: 5, formPart: new Blob(['Email']) };
  await renderScreen(<SetupCards setup={SETUP} />, {
    adapters: { files: { ...browserFiles, pickDocument: async () => file } },
    mockApi: (api) => api.onPost(/contact-imports/).reply(201, { id: 'import-1' }),
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Choose a file' }));

  expect(await screen.findByText('route: /import/import-1')).toBeOnTheScreen();
});

it('does not ask a team member to connect payments', async () => {
  await renderScreen(<SetupCards setup={SETUP} />, { workspace: { role: 'team' } });

  await screen.findByText('Build a funnel');

  expect(screen.queryByText('Get paid')).not.toBeOnTheScreen();
});
