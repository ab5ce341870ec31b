import { expectNoAxeViolations } from './support/accessibility';
import { type Account, createUniqueEmail } from './support/api';
import { getButton, getTextbox, getVisibleText, openApp } from './support/app';
import {
  createCourse,
  createMember,
  openInvitationInApp,
  waitForInvitationUrl,
} from './support/courses';
import { holdAndMove } from './support/dragging';
import { expect, test } from './support/fixtures';
import { buyPackage, connectPayments } from './support/payments';
import { signInWithCode } from './support/signIn';

async function listEnrollments({ api }: Account, courseId: string) {
  return (await api.get('/enrollments', { params: { courseId } })).data.items;
}

test('adding the access tag enrolls a contact and removing it revokes access', async ({
  page,
  account,
}) => {
  const course = await createCourse(account, { access: 'tag', accessTag: 'member' });
  const { data: contact } = await account.api.post('/contacts', { email: createUniqueEmail() });
  await openApp(page, account, `/contact/${contact.id}`);

  async function toggleMemberTag() {
    await getButton(page, 'Add a tag').click();
    await page.getByRole('checkbox', { name: 'member' }).click();
    await getButton(page, 'Done').click();
  }

  await toggleMemberTag();
  await expect.poll(() => listEnrollments(account, course.id)).toMatchObject([{ revokedAt: null }]);
  await toggleMemberTag();
  await expect
    .poll(() => listEnrollments(account, course.id))
    .toMatchObject([{ revokedAt: expect.any(String) }]);
});

test('the owner sees the progress of a buyer who completes a lesson on the web', async ({
  page,
  account,
}) => {
  await connectPayments(account);
  const course = await createCourse(account, { access: 'paid', priceMinor: 24_900 });
  const email = createUniqueEmail('buyer');

  await buyPackage(page, course.url, email);
  await page.goto((await waitForInvitationUrl(email)).href);
  await getButton(page, 'Start in the browser').click();
  await page.getByRole('link', { name: 'Start the course' }).click();
  await getButton(page, 'Mark complete').click();
  await page.getByRole('link', { name: 'Next lesson' }).waitFor();
  await expectNoAxeViolations(page);

  await openApp(page, account, `/courses/${course.id}?tab=members`);
  await expect(getButton(page, /Ann Lee.*Paid.*1 of 2 lessons complete/)).toBeVisible();
});

test('an invited member finishes a course in the app', async ({ page, account }) => {
  const { email } = await createMember(account, (await createCourse(account)).id);

  await openInvitationInApp(page, email);
  await getButton(page, 'Start the course').click();
  await page.frameLocator('iframe').getByText('Notes on Welcome').waitFor();
  await getButton(page, 'Mark complete').click();
  await getButton(page, 'Next lesson').click();
  await getButton(page, 'Mark complete').click();

  await expect(getVisibleText(page, 'You did it')).toBeVisible();
});

test('a member who signed in by code gets only the portal after a restart', async ({
  page,
  account,
}) => {
  const { email } = await createMember(account, (await createCourse(account)).id);
  await page.goto('/');
  await getButton(page, 'Taking a course?').click();
  await signInWithCode(page, email);
  await getButton(page, /Confident Pricing/).waitFor();

  await page.goto('/contacts');

  await expect(page.getByRole('heading', { name: 'My courses' })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('the owner builds a lesson and previews it as a member', async ({ page, account }) => {
  await openApp(page, account, '/courses');
  await getButton(page, 'Create a course').click();
  await getTextbox(page, 'Title').fill('Calm Launches');
  await page.getByRole('radio', { name: /^Free/ }).click();
  await getButton(page, 'Create course').click();
  await getButton(page, 'Add a module').click();
  await getTextbox(page, 'Module title').fill('Plan');
  await getButton(page, 'Save module').click();
  await getButton(page, 'Add a lesson to Plan').click();
  await getTextbox(page, 'Title').fill('Pick a date');
  await page.locator('[contenteditable]').pressSequentially('Count back.');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (
    await fileChooser
  ).setFiles({ name: 'Planner.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4') });
  await getButton(page, 'Remove Planner.pdf').waitFor();
  await getButton(page, 'Save lesson').click();

  await getButton(page, 'Preview').click();
  await getButton(page, 'Start the course').click();

  await expect(page.frameLocator('iframe').getByText('Count back.')).toBeVisible();
  await expect(getButton(page, /Planner.pdf/)).toBeVisible();
});

test('dragging a lesson to the edge scrolls the outline', async ({ page, account }) => {
  const lessonTitles = Array.from({ length: 12 }, (_, index) => `Day ${index + 1}`);
  const course = await createCourse(account, {}, lessonTitles);
  await openApp(page, account, `/courses/${course.id}`);

  await holdAndMove(page, page.getByRole('img', { name: 'Drag to reorder Day 2' }), 760);

  await expect(getVisibleText(page, 'Day 12')).toBeInViewport();
});

test('dragging a lesson saves the new order', async ({ page, account }) => {
  const course = await createCourse(account);
  await openApp(page, account, `/courses/${course.id}`);
  const handle = page.getByRole('img', { name: 'Drag to reorder Welcome' });

  await holdAndMove(page, handle, (await handle.boundingBox())!.y + 130);
  await page.mouse.up();

  await expect
    .poll(
      async () => (await account.api.get(`/courses/${course.id}/outline`)).data.modules[0].lessons,
    )
    .toMatchObject([{ title: 'Set your floor price' }, { title: 'Welcome' }]);
});
