// Each mountScreen renders `element` with `rowCount` rows and returns a function that updates it once.
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { ContactsScreen } from '@/components/contacts/ContactsScreen';
import { Thread } from '@/components/conversation/Thread';
import { InboxScreen } from '@/components/inbox/InboxScreen';
import { createBlock } from '@/components/pageEditor/blocks';
import { PageEditorScreen } from '@/components/pageEditor/PageEditorScreen';
import { invalidateTopics } from '@/services/api/queryClient';

import { buildContact, buildConversation, buildMessage, PAGE_THEME } from './records';
import { renderScreen } from './renderScreen';

// It throws on import without its native module, and no scenario plays a recording.
jest.mock('expo-audio', () => ({}));

export const UPDATE_SCENARIOS = [
  { name: 'typing in contact search', element: <ContactsScreen />, mountScreen: mountContacts },
  { name: 'editing a block', element: <PageEditorScreen />, mountScreen: mountPageEditor },
  {
    name: 'receiving a message in a thread',
    element: <Thread conversationId="conversation-0" />,
    mountScreen: mountThread,
  },
  { name: 'receiving a message in the inbox', element: <InboxScreen />, mountScreen: mountInbox },
];

async function mountContacts(element: ReactElement, rowCount: number) {
  const items = buildRows(rowCount, buildContact);
  await renderScreen(element, {
    mockApi: (server) => server.onGet(/^\/contacts\?/).reply(200, { items, nextCursor: null }),
  });
  await screen.findByText(`Contact ${rowCount - 1}`);
  return createKeystrokeUpdate('Name, email or phone');
}

async function mountPageEditor(element: ReactElement, rowCount: number) {
  const blocks = [createBlock('heading'), ...buildRows(rowCount - 1, () => createBlock('text'))];
  const content = { title: 'Offer', slug: 'offer', themeId: PAGE_THEME.id, blocks };
  await renderScreen(element, {
    mockApi: (server) => {
      server.onGet('/page-themes').reply(200, [PAGE_THEME]);
      server.onGet(/^\/pages\//).reply(200, { content, updatedAt: '2027-01-01T00:00:00Z' });
    },
  });
  fireEvent.press(await screen.findByLabelText(/^Heading block/));
  return createKeystrokeUpdate('Your heading');
}

function mountThread(element: ReactElement, rowCount: number) {
  return mountLiveList(element, /\/messages(\?|$)/, buildMessage, rowCount);
}

function mountInbox(element: ReactElement, rowCount: number) {
  return mountLiveList(element, /^\/conversations\?/, buildConversation, rowCount);
}

/** The update adds a row to the response of `url`, and refetches as a live update does. */
async function mountLiveList(
  element: ReactElement,
  url: RegExp,
  buildRow: (index: number) => object,
  rowCount: number,
) {
  const items = buildRows(rowCount, buildRow).reverse();
  const { queryClient } = await renderScreen(element, {
    mockApi: (server) => {
      server.onGet(url).reply(() => [200, { items, nextCursor: null }]);
      server.onGet('/conversations/conversation-0').reply(200, buildConversation(0));
    },
  });
  await screen.findByText('Message 0');
  return async () => {
    items.unshift(buildRow(items.length));
    await act(() => invalidateTopics(queryClient, ['inbox']));
    await screen.findByText(`Message ${items.length - 1}`);
  };
}

async function createKeystrokeUpdate(inputLabel: string) {
  const input = await screen.findByLabelText(inputLabel);
  return () => act(async () => fireEvent.changeText(input, `${input.props.value}a`));
}

function buildRows<Row>(rowCount: number, buildRow: (index: number) => Row): Row[] {
  return Array.from({ length: rowCount }, (_, index) => buildRow(index));
}
