import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '@/jest/renderScreen';

import { SyncScreen } from '../SyncScreen';

beforeEach(async () => {
  const draft = { status: 'conflict', content: { title: 'Spring retreat' } };
  await AsyncStorage.setItem('test/pageDraft/page-1', JSON.stringify(draft));
});

it('counts a conflicting page draft in the banner', async () => {
  await renderScreen(<SyncScreen />);

  expect(await screen.findByText('1 change needs your review.')).toBeOnTheScreen();
});

it('opens the page of a conflicting draft', async () => {
  await renderScreen(<SyncScreen />);

  await userEvent.press(await screen.findByText('Spring retreat'));

  expect(await screen.findByText('route: /page/page-1')).toBeOnTheScreen();
});

it('asks before discarding a rejected edit', async () => {
  const edit = {
    type: 'note',
    contact: { id: 'ann', displayName: 'Ann' },
    body: { body: 'Hello' },
  };
  const entry = {
    formatVersion: 1,
    sequenceNumber: 1,
    status: 'rejected',
    errorCode: 'not_found',
    edit,
  };
  await AsyncStorage.setItem('test/edit/000000001', JSON.stringify(entry));
  await renderScreen(<SyncScreen />);

  await userEvent.press(await screen.findByRole('button', { name: 'Discard' }));

  expect(await screen.findByText('Discard this change?')).toBeOnTheScreen();
});
