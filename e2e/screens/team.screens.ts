import { DEMO_ASSISTANT_EMAIL } from '../../dev/logins';
import { createSession, createUniqueEmail, enterWorkspace } from '../support/api';
import { getButton, getVisibleText, openApp } from '../support/app';
import { test } from '../support/fixtures';
import { capturePublicPage, captureScreen } from '../support/screenshots';
import { signInWithCode } from '../support/signIn';
import { addTeamMember, inviteUser } from '../support/team';

const OWNER_SETTINGS = [
  'users',
  'workspace',
  'payments',
  'channels',
  'channels/email',
  'channels/email/connect',
  'domains',
  'export',
  'plan',
];

test('team', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, '/settings/users');
  await getButton(page, /Jules/).waitFor();
  await captureScreen(page, 'team/list');
  await getButton(page, 'Invite a teammate').click();
  await getButton(page, 'Send invitation').click();
  await captureScreen(page, 'team/invite');
  await getButton(page, 'Back').click();
  await getButton(page, /rowan/).click();
  await captureScreen(page, 'team/pending');
});

test('removal', async ({ page, account }) => {
  await addTeamMember(account);
  await inviteUser(account, createUniqueEmail('alexandria.montgomery.featherstonehaugh'));
  await openApp(page, account, '/settings/users');
  await getButton(page, /Rowan/).click();
  await getButton(page, 'Remove from team').click();
  await getButton(page, 'Remove').click({ trial: true });
  await captureScreen(page, 'team/remove');
  await getButton(page, 'Remove').click();
  await getVisibleText(page, 'Rowan Pike was removed').waitFor();
  await getButton(page, /Maya/).click();
  await getButton(page, 'Leave workspace').click();
  await getButton(page, 'Leave').click();
  await captureScreen(page, 'team/last-owner');
});

test('invitation', async ({ page, account }) => {
  const { email, url, path, htmlBody } = await inviteUser(account);
  await page.setContent(htmlBody!);
  await capturePublicPage(page, 'invitation/email');
  await page.goto(url);
  await capturePublicPage(page, 'invitation/page');
  await openApp(page, account, path);
  await getButton(page, 'Switch account').waitFor();
  await captureScreen(page, 'invitation/other-account');
  await getButton(page, 'Switch account').click();
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Email me a code').waitFor();
  await captureScreen(page, 'invitation/signed-out');
  await page.goto('/invitation/unknown');
  await getButton(page, 'Continue to Larkline').waitFor();
  await captureScreen(page, 'invitation/unavailable');
  await getButton(page, 'Continue to Larkline').click();
  await signInWithCode(page, email);
  await getButton(page, 'Accept').waitFor();
  await captureScreen(page, 'invitation/picker');
  await getButton(page, 'Accept').click();
  await captureScreen(page, 'invitation/name');
});

test('team member', async ({ page, demoAccount }) => {
  await openApp(
    page,
    enterWorkspace(await createSession(DEMO_ASSISTANT_EMAIL), demoAccount.workspaceId),
  );
  await getButton(page, 'Settings').click();
  await captureScreen(page, 'team-member/settings');
  for (const path of OWNER_SETTINGS) {
    await page.goto(`/settings/${path}`);
    await getButton(page, 'Back').waitFor();
    await captureScreen(page, `team-member/${path.replaceAll('/', '-')}`);
  }
});
