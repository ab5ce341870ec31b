import MockAdapter from 'axios-mock-adapter';

import { createTestSession } from '@/jest/testSession';

import { listPortalCourses, type PortalSession } from '../generated';
import { MemberSessionStore } from '../memberSessionStore';

const SESSION: PortalSession = {
  token: 'member-1',
  contactId: 'contact-1',
  email: 'ann@example.com',
  workspaceName: 'Northlight Coaching',
};

async function createMemberSession() {
  const tokenStore = {
    readTokens: async () => SESSION,
    writeTokens: jest.fn(),
    deleteTokens: jest.fn(),
  };
  const store = new MemberSessionStore('', tokenStore);
  await store.restoreSession();
  const requestCourses = () => listPortalCourses({ client: store.client, throwOnError: false });
  return { store, tokenStore, requestCourses, server: new MockAdapter(store.client.instance) };
}

it('sends the member token while a workspace user is also signed in', async () => {
  await createTestSession();
  const { server, requestCourses } = await createMemberSession();

  await requestCourses();

  expect(server.history.get[0]?.headers?.Authorization).toBe('Bearer member-1');
});

it('ends the session when the server refuses its token', async () => {
  const { store, server, requestCourses } = await createMemberSession();
  server.onGet().reply(401, { code: 'session_expired' });

  await requestCourses();

  expect(store.getState()).toMatchObject({ session: null, hasExpired: true });
});

it('keeps the session when access to one course has ended', async () => {
  const { store, server, requestCourses } = await createMemberSession();
  server.onGet().reply(403, { code: 'course_access_ended' });

  await requestCourses();

  expect(store.getState().session).toEqual(SESSION);
});

it('sends the token that it signs out', async () => {
  const { store, server } = await createMemberSession();

  await store.signOut();

  expect(server.history.post[0]?.headers?.Authorization).toBe('Bearer member-1');
});

it('deletes the stored token when signing out offline', async () => {
  const { store, server, tokenStore } = await createMemberSession();
  server.onPost().networkError();

  await store.signOut();

  expect(tokenStore.deleteTokens).toHaveBeenCalled();
});
