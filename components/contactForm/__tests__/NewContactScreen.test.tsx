import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '@/jest/renderScreen';

import { NewContactScreen } from '../NewContactScreen';

it('warns about a duplicate while the email is typed', async () => {
  const match = { matchedField: 'email', contact: { id: 'contact-1', displayName: 'Ann Lee' } };
  await renderScreen(<NewContactScreen />, {
    mockApi: (server) =>
      server
        .onPost('/contacts/duplicates', expect.objectContaining({ email: 'ann@example.com' }))
        .reply(200, [match]),
  });

  await userEvent.paste(screen.getByLabelText('Email'), 'ann@example.com');

  expect(await screen.findByText('Ann Lee already has this email address.')).toBeOnTheScreen();
});

it('explains a refused address book permission', async () => {
  const addressBook = { requestAccess: async () => false, pickEntry: async () => null };
  await renderScreen(<NewContactScreen />, { adapters: { addressBook } });

  await userEvent.press(screen.getByRole('button', { name: 'Fill from your phone’s contacts' }));

  expect(await screen.findByText(/can’t see your phone’s contacts/)).toBeOnTheScreen();
});
