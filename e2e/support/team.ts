import {
  type Account,
  createSession,
  createUniqueEmail,
  enterWorkspace,
  waitForOutboxItem,
} from './api';

/** `path` is the route of both the web page and the app. */
export async function inviteUser(owner: Account, email = createUniqueEmail('rowan')) {
  const { data: membership } = await owner.api.post('/workspace/memberships', { email });
  const { body, htmlBody } = await waitForOutboxItem(email, /invited you/);
  const url = /http\S+/.exec(body)![0];
  return { id: membership.id as string, email, url, path: new URL(url).pathname, htmlBody };
}

export async function addTeamMember(owner: Account) {
  const { id, email } = await inviteUser(owner);
  const session = await createSession(email);
  await session.api.patch('/me', { displayName: 'Rowan Pike' });
  await session.api.post(`/me/invitations/${id}/accept`);
  return { ...enterWorkspace(session, owner.workspaceId), membershipId: id };
}
