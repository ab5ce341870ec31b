import { createAccount, createUniqueEmail, waitForOutboxItem } from './support/api';
import { getButton, getTextbox, getVisibleText, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { signInWithCode } from './support/signIn';
import { addTeamMember, inviteUser } from './support/team';

test('a sent invitation is listed as pending', async ({ page, account }) => {
  await openApp(page, account, '/settings/users');
  await getButton(page, 'Invite a teammate').click();
  await getTextbox(page, 'Their email').fill(createUniqueEmail());
  await getButton(page, 'Send invitation').click();

  await expect(getVisibleText(page, 'Pending')).toBeVisible();
});

test('a signed-out user joins from the link and gives a name', async ({ page, account }) => {
  const { email, path } = await inviteUser(account);
  await page.goto(path);
  await getButton(page, 'Email me a code').click();
  const { body } = await waitForOutboxItem(email, /sign-in code/);
  await getTextbox(page, 'Six-digit code').fill(/\d{6}/.exec(body)![0]);
  await getButton(page, 'Accept').click();
  await getTextbox(page, 'Your name').fill('Rowan Pike');
  await getButton(page, 'Join the team').click();

  await expect(getVisibleText(page, 'Welcome, Rowan')).toBeVisible();
});

test('accepting from another workspace opens the new one', async ({ page, account }) => {
  const invitee = await createAccount();
  await account.api.post('/contacts', { firstName: 'Amara', email: 'amara@example.com' });
  await openApp(page, invitee, (await inviteUser(account, invitee.email)).path);
  await getButton(page, 'Accept').click();
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('amara');

  await expect(getVisibleText(page, 'amara@example.com')).toBeVisible();
});

test('declining in the picker leads to creating a workspace', async ({ page, account }) => {
  await page.goto('/');
  await signInWithCode(page, (await inviteUser(account)).email);
  await getButton(page, 'Decline').click();

  await expect(getButton(page, 'Create workspace')).toBeVisible();
});

test('a removed user loses the open workspace', async ({ page, account }) => {
  const member = await addTeamMember(account);
  await openApp(page, member);
  await getVisibleText(page, 'Welcome, Rowan').waitFor();

  await account.api.delete(`/workspace/memberships/${member.membershipId}`);

  await expect(getButton(page, 'Create workspace')).toBeVisible();
});

test('the export downloads as a ZIP file', async ({ page, account }) => {
  await openApp(page, account, '/settings/export');
  await getButton(page, 'Start export').click();
  const download = page.waitForEvent('download');
  await getButton(page, /^Download/).click();

  expect((await download).suggestedFilename()).toMatch(/^larkline-export-.*\.zip$/);
});

test('deleting the workspace closes it', async ({ page, account }) => {
  await openApp(page, account, '/settings/delete-workspace');
  await getTextbox(page, /to confirm/).fill('Northlight Coaching');
  await getButton(page, 'Delete workspace forever').click();

  await expect(getVisibleText(page, 'Northlight Coaching was deleted')).toBeVisible();
  await expect(getButton(page, 'Create workspace')).toBeVisible();
});

test('deleting the account returns to sign-in', async ({ page, account }) => {
  await openApp(page, account, '/settings/delete-account');
  await getTextbox(page, /to confirm/).fill(account.email);
  await getButton(page, 'Delete my account forever').click();

  await expect(getButton(page, 'Email me a code')).toBeVisible();
});
