import { cleanupAsync, screen } from '@testing-library/react-native';
import type MockAdapter from 'axios-mock-adapter';
import type { ComponentType } from 'react';

import { ContactsScreen } from '@/components/contacts/ContactsScreen';
import { DashboardScreen } from '@/components/dashboard/DashboardScreen';
import { buildContact } from '@/jest/records';
import { renderRoutes, TEST_WORKSPACE } from '@/jest/renderScreen';
import type { DashboardResponse } from '@/services/api/generated';

import { WorkspaceLayout } from '../WorkspaceLayout';

const DASHBOARD: DashboardResponse = {
  setup: { hasContacts: true, hasFunnel: true, hasBookingType: true, hasPaymentAccount: true },
  newLeadCount: 0,
  unreadConversationCount: 0,
  failedRefundCount: 0,
  todayAppointments: [],
  upcomingAppointments: [],
  revenue: { totalMinor: 125_000, previousTotalMinor: 0, days: [] },
  followUps: { count: 0, oldestNames: [] },
};

// The live update socket never connects.
Object.assign(globalThis, { WebSocket: jest.fn(() => ({ close: jest.fn() })) });

function answerRequests(server: MockAdapter) {
  server.onGet('/workspace').reply(200, TEST_WORKSPACE);
  server.onGet('/dashboard').reply(200, DASHBOARD);
  server.onGet(/^\/contacts\?/).reply(200, { items: [buildContact(1)], nextCursor: null });
}

function leaveRequestsPending(server: MockAdapter) {
  server.onAny().reply(() => new Promise(() => {}));
}

/** Each call has its own session store and QueryClient, so only AsyncStorage carries over. */
function startApp(Screen: ComponentType, mockApi: (server: MockAdapter) => void) {
  return renderRoutes({ './_layout.tsx': WorkspaceLayout, './index.tsx': Screen }, { mockApi });
}

it.each([
  { name: 'the Dashboard', Screen: DashboardScreen, expectedText: '$1,250' },
  { name: 'Contacts', Screen: ContactsScreen, expectedText: 'Contact 1' },
])('draws $name from the device before any request returns', async ({ Screen, expectedText }) => {
  await startApp(Screen, answerRequests);
  await screen.findByText(expectedText);
  await cleanupAsync();

  await startApp(Screen, leaveRequestsPending);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
