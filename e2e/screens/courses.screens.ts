import { getButton, getTextbox, getVisibleText, openApp } from '../support/app';
import { createCourse, createMember } from '../support/courses';
import { test } from '../support/fixtures';
import { createFunnel, openEditor, saveBlocks } from '../support/funnels';
import { connectPayments } from '../support/payments';
import { captureScreen, failRequests, stallRequests } from '../support/screenshots';

test('course builder', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, '/courses');
  await getButton(page, /Confident Pricing/).waitFor();
  await captureScreen(page, 'courses/list');
  await getButton(page, /Confident Pricing/).click();
  await getButton(page, 'Actions for Welcome').waitFor();
  await captureScreen(page, 'courses/outline');
  await getButton(page, 'Actions for Set your floor price').click();
  await captureScreen(page, 'courses/lesson-menu');
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'courses/lesson-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Reorder modules').click();
  await captureScreen(page, 'courses/module-order');
  await getButton(page, 'Done').click();
  await getButton(page, 'Preview').click();
  await getButton(page, 'Start the course').waitFor();
  await captureScreen(page, 'courses/preview');
  await getButton(page, 'Back').click();
  await getButton(page, /^Scripts workbook/).click();
  await captureScreen(page, 'courses/lesson-form');
  await page.getByRole('radio', { name: 'Link' }).click();
  await page.getByRole('switch').scrollIntoViewIfNeeded();
  await captureScreen(page, 'courses/lesson-form-end');
});

test('course members', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, '/courses');
  await getButton(page, /Confident Pricing/).click();
  await page.getByRole('tab', { name: 'Members' }).click();
  await captureScreen(page, 'courses/members');
  await page.getByRole('searchbox').fill('Zebedee');
  await getVisibleText(page, /Zebedee/).waitFor();
  await captureScreen(page, 'courses/members-no-results');
  await page.getByRole('searchbox').clear();
  await getButton(page, /Amara/).click();
  await captureScreen(page, 'courses/member');
  await getButton(page, 'Revoke access').click();
  await captureScreen(page, 'courses/member-revoke');
  await getButton(page, 'Cancel').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'courses/menu');
  await getButton(page, 'Details and access').click();
  await captureScreen(page, 'courses/form');
});

test('first course', async ({ page, account }) => {
  await openApp(page, account, '/courses');
  await getButton(page, 'Create a course').waitFor();
  await captureScreen(page, 'courses/empty');
  await getButton(page, 'Create a course').click();
  await getTextbox(page, 'Title').fill('Calm Launches');
  await page.getByRole('radio', { name: /^Granted by tag/ }).click();
  await getButton(page, 'Create course').click();
  await captureScreen(page, 'courses/form-invalid');
  await getButton(page, 'Tag: Choose a tag').click();
  await page.getByRole('searchbox').fill('member');
  await getButton(page, /^Create.*member/).click();
  await getButton(page, 'Create course').click();
  await getButton(page, 'Add a module').waitFor();
  await captureScreen(page, 'courses/outline-empty');
  await getButton(page, 'Add a module').click();
  await captureScreen(page, 'courses/module-form');
  await getTextbox(page, 'Module title').fill('Plan');
  await getButton(page, 'Save module').click();
  await getButton(page, 'Publish').click();
  await captureScreen(page, 'courses/publish');
  await getButton(page, 'Publish now').click();
  await getButton(page, 'Copy link').waitFor();
  await getButton(page, 'Close').click();
  await page.getByRole('tab', { name: 'Members' }).click();
  await captureScreen(page, 'courses/members-empty');
});

test('course with long content', async ({ page, account }) => {
  const title = 'Everything that I wish I had known about pricing before my first hundred clients';
  const course = await createCourse(account, { title, access: 'tag', accessTag: title }, [title]);
  await createMember(account, course.id, { lastName: 'Featherstonehaugh-Cholmondeley' });
  await openApp(page, account, `/courses/${course.id}?tab=members`);
  await getButton(page, /^Ann/).waitFor();
  await captureScreen(page, 'courses/members-long');
  await page.getByRole('tab', { name: 'Lessons' }).click();
  await captureScreen(page, 'courses/outline-long');
  await failRequests(page, '/media');
  await getButton(page, /^Add a lesson/).click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a video').click();
  await (
    await fileChooser
  ).setFiles({ name: 'Welcome.mp4', mimeType: 'video/mp4', buffer: Buffer.from('video') });
  await getButton(page, 'Try again').scrollIntoViewIfNeeded();
  await captureScreen(page, 'courses/upload-failed');
});

test('course list states', async ({ page, account }) => {
  await stallRequests(page, '/courses');
  await openApp(page, account, '/courses');
  await captureScreen(page, 'courses/loading', { isLoading: true });
  await failRequests(page, '/courses');
  await page.reload();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'courses/error');
});

test('course in a checkout block', async ({ page, account }) => {
  await connectPayments(account);
  await createCourse(account, { access: 'paid', priceMinor: 24_900 });
  const { pageId } = await createFunnel(account, null);
  const props = { offer: { kind: 'course' }, buttonLabel: 'Join' };
  await saveBlocks(account, pageId, [{ id: 'checkout', type: 'checkout', props }]);
  await openEditor(page, account, pageId);
  await getButton(page, /^Checkout block/).click();
  await page.getByRole('radio', { name: 'Confident Pricing' }).click();
  await captureScreen(page, 'courses/checkout-block');
});

test('course events on the timeline', async ({ page, demoAccount }) => {
  const { data } = await demoAccount.api.get('/contacts', { params: { search: 'amara' } });
  await openApp(page, demoAccount, `/contact/${data.items[0].id}`);
  await getButton(page, /All activity/).click();
  await getButton(page, 'Courses').click();
  await captureScreen(page, 'courses/timeline');
});
