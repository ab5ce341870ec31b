import { DEMO_MEMBER_EMAIL } from '../../dev/logins';
import { createAccount, createUniqueEmail, waitForOutboxItem } from '../support/api';
import { getButton, getVisibleText } from '../support/app';
import {
  createCourse,
  createMember,
  openInvitationInApp,
  waitForInvitationUrl,
} from '../support/courses';
import { test } from '../support/fixtures';
import { capturePublicPage, captureScreen } from '../support/screenshots';
import { requestCode, signInWithCode } from '../support/signIn';

// One test, because a second code for the demo member would replace the first.
test('demo member in the app and on the web', async ({ page, demoAccount }) => {
  await page.goto('/');
  await getButton(page, 'Taking a course?').click();
  await captureScreen(page, 'portal/sign-in');
  await signInWithCode(page, DEMO_MEMBER_EMAIL);
  await getButton(page, /Confident Pricing/).waitFor();
  await captureScreen(page, 'portal/my-courses');
  await getButton(page, /Confident Pricing/).click();
  await captureScreen(page, 'portal/course');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'portal/lesson');
  await getButton(page, 'Back').click();
  await getButton(page, /Scripts workbook/).click();
  await captureScreen(page, 'portal/lesson-file');
  await getButton(page, 'Back').click();
  await getButton(page, /What an hour/).click();
  await captureScreen(page, 'portal/lesson-completed');

  const [course] = (await demoAccount.api.get('/courses')).data.items;
  await page.goto(course.url);
  await capturePublicPage(page, 'portal/web-offer');
  await page.getByRole('link', { name: 'Sign in' }).click();
  await signInWithCode(page, DEMO_MEMBER_EMAIL);
  await getButton(page, 'Sign in').click();
  await page.waitForURL(course.portalUrl);
  await capturePublicPage(page, 'portal/web-courses');
  await page.getByRole('link', { name: 'Confident Pricing' }).click();
  await page.waitForURL(/courses/);
  await capturePublicPage(page, 'portal/web-course');
  await page.getByRole('link', { name: 'Continue' }).click();
  await page.waitForURL(/lessons/);
  await capturePublicPage(page, 'portal/web-lesson');
});

test('member states in the app', async ({ page, account }) => {
  const course = await createCourse(account, {}, ['Welcome']);
  const { email, enrollmentId } = await createMember(account, course.id);
  await openInvitationInApp(page, email);
  await getButton(page, 'Start the course').click();
  await getButton(page, 'Mark complete').click();
  await getVisibleText(page, 'You did it').waitFor();
  await captureScreen(page, 'portal/completion');
  await account.api.post(`/enrollments/${enrollmentId}/revoke`);
  await page.reload();
  await getVisibleText(page, 'Your access has ended').waitFor();
  await captureScreen(page, 'portal/access-ended');
  await getButton(page, 'My courses').click();
  await getButton(page, 'Your account').click();
  await captureScreen(page, 'portal/account');
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Email me a code').waitFor();
  await page.goto((await waitForInvitationUrl(email)).pathname);
  await getButton(page, 'Sign in with a code').waitFor();
  await captureScreen(page, 'portal/link-expired');
});

test('member sign-in outcomes', async ({ page, account }) => {
  const { email } = await createMember(account, (await createCourse(account)).id);
  const otherAccount = await createAccount();
  await createMember(otherAccount, (await createCourse(otherAccount)).id, { email });
  await page.goto('/portal/sign-in');
  await signInWithCode(page, createUniqueEmail());
  await getVisibleText(page, 'No courses for that email').waitFor();
  await captureScreen(page, 'portal/no-courses');
  await getButton(page, 'Use another email').click();
  await signInWithCode(page, email);
  await getVisibleText(page, 'Choose your coach').waitFor();
  await captureScreen(page, 'portal/workspace-choice');
});

test('member states on the web', async ({ page, account }) => {
  const course = await createCourse(account, {}, ['Welcome']);
  const { email, enrollmentId } = await createMember(account, course.id);
  const invitationUrl = await waitForInvitationUrl(email);
  await page.setContent((await waitForOutboxItem(email, /Your course/)).htmlBody!);
  await capturePublicPage(page, 'portal/web-email');
  await page.goto(course.url);
  await capturePublicPage(page, 'portal/web-offer-free');
  await page.goto(`${invitationUrl}x`);
  await capturePublicPage(page, 'portal/web-link-expired');
  await page.getByRole('link', { name: 'Sign in with a code' }).click();
  await getButton(page, 'Email me a code').waitFor();
  await capturePublicPage(page, 'portal/web-sign-in');
  await requestCode(page, email);
  await page.getByLabel('Six-digit code').fill('12345');
  await getButton(page, 'Sign in').click();
  await page.getByText('That code isn’t right').waitFor();
  await capturePublicPage(page, 'portal/web-code-invalid');
  await page.setContent((await waitForOutboxItem(email, /sign-in code/)).htmlBody!);
  await capturePublicPage(page, 'portal/web-code-email');
  await page.goto(invitationUrl.href);
  await capturePublicPage(page, 'portal/web-invitation');
  await getButton(page, 'Start in the browser').click();
  await page.getByRole('link', { name: 'Start the course' }).click();
  await getButton(page, 'Mark complete').click();
  await page.waitForURL(/completed/);
  await capturePublicPage(page, 'portal/web-completion');
  await account.api.post(`/enrollments/${enrollmentId}/revoke`);
  await page.reload();
  await capturePublicPage(page, 'portal/web-access-ended');
});
