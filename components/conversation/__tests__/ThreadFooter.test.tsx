import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@/jest/renderScreen';
import type { ConversationDetail } from '@/services/api/generated';

import { ThreadFooter } from '../ThreadFooter';

const CONVERSATION: ConversationDetail = {
  id: 'conversation-1',
  workspaceId: 'workspace-1',
  contactId: 'contact-1',
  contact: {
    id: 'contact-1',
    displayName: 'Ann Lee',
    firstName: 'Ann',
    email: null,
    phone: '+12025550143',
  },
  channel: 'sms',
  lastAt: null,
  unread: 0,
  isDone: false,
  assignee: null,
  sendRestriction: null,
  replySubject: null,
};

beforeEach(() => AsyncStorage.clear());

async function typeMessage(text: string, sendStatus = 201) {
  await renderScreen(<ThreadFooter conversation={CONVERSATION} />, {
    mockApi: (server) => server.onPost(/messages/).reply(sendStatus, { code: 'opted_out' }),
  });
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

it('shows 2 segments for 161 GSM-7 characters', async () => {
  await typeMessage('a'.repeat(161));

  expect(await screen.findByText('2 segments')).toBeOnTheScreen();
});

it('clears the draft after sending', async () => {
  await typeMessage('Hello');

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
});

it('keeps the draft when the server refuses it', async () => {
  await typeMessage('Hello', 409);

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await screen.findByText('This contact has opted out.');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});

it('disables sending when offline', async () => {
  onlineManager.setOnline(false);

  await typeMessage('Hello');

  expect(await screen.findByRole('button', { name: 'Send' })).toBeDisabled();
});

it('offers a team member no way to connect the channel', async () => {
  const conversation = { ...CONVERSATION, sendRestriction: 'channel_not_connected' as const };

  await renderScreen(<ThreadFooter conversation={conversation} />, { workspace: { role: 'team' } });
  await screen.findByText('Text isn’t connected');

  expect(screen.queryByRole('button', { name: 'Connect it now' })).toBeNull();
});
