import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTestSession, TEST_TOKENS } from '@/jest/testSession';

import { getCurrentUser, startSignIn } from '../generated';
import { getUserStoragePrefix } from '../sessionStore';

const REFRESHED_TOKENS = { ...TEST_TOKENS, sessionToken: 'session-2', refreshToken: 'refresh-2' };
const DRAFT_KEY = `${getUserStoragePrefix(TEST_TOKENS.userId)}draft`;

async function createExpiredSession() {
  const session = await createTestSession();
  session.server
    .onGet('/me')
    .reply(({ headers }) => [headers?.Authorization === 'Bearer session-2' ? 200 : 401, {}]);
  return session;
}

it('refreshes once for five parallel 401 responses', async () => {
  const { server } = await createExpiredSession();
  server.onPost('/auth/refresh').reply(200, REFRESHED_TOKENS);

  await Promise.all(Array.from({ length: 5 }, () => getCurrentUser()));

  expect(server.history.post).toHaveLength(1);
});

it('ends the session when the refresh is refused', async () => {
  const { server, sessionStore } = await createExpiredSession();
  server.onPost('/auth/refresh').reply(401);

  await getCurrentUser({ throwOnError: false });

  expect(sessionStore.getState()).toMatchObject({ tokens: null, hasExpired: true });
});

it('keeps drafts when the session expires', async () => {
  const { server } = await createExpiredSession();
  server.onPost('/auth/refresh').reply(401);
  await AsyncStorage.setItem(DRAFT_KEY, 'Hello');

  await getCurrentUser({ throwOnError: false });

  expect(await AsyncStorage.getItem(DRAFT_KEY)).toBe('Hello');
});

it('keeps the session when the refresh has a network error', async () => {
  const { server, sessionStore } = await createExpiredSession();
  server.onPost('/auth/refresh').networkError();

  await getCurrentUser({ throwOnError: false });

  expect(sessionStore.getState().tokens).toEqual(TEST_TOKENS);
});

it('deletes drafts on sign-out', async () => {
  const { sessionStore } = await createTestSession();
  await AsyncStorage.setItem(DRAFT_KEY, 'Hello');

  await sessionStore.signOut();

  expect(await AsyncStorage.getItem(DRAFT_KEY)).toBeNull();
});

it('retries a GET after status 503', async () => {
  const { server } = await createTestSession();
  server.onGet('/me').replyOnce(503).onGet('/me').replyOnce(200, {});

  expect((await getCurrentUser()).status).toBe(200);
});

it('does not retry a POST after status 503', async () => {
  const { server } = await createTestSession();
  server.onPost('/auth/start').reply(503);

  await startSignIn({ body: { email: 'maya@example.com' }, throwOnError: false });

  expect(server.history.post).toHaveLength(1);
});
