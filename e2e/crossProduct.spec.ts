import { waitForOutboxItem } from './support/api';
import { getButton, getVisibleText, openApp } from './support/app';
import {
  createAutomation,
  publishSignUpPage,
  submitSignUpForm,
  WAIT_ONE_DAY,
  waitForRun,
} from './support/automations';
import { bookInBrowser, createBookingType, payAtCheckout } from './support/booking';
import { setPostalAddress } from './support/campaigns';
import { createCourse, waitForInvitationUrl } from './support/courses';
import { expect, test } from './support/fixtures';
import { connectPayments } from './support/payments';

const DAY_SECONDS = 86_400;

test('automations take a funnel lead through a paid booking to a completed lesson @clock', async ({
  page,
  account,
  advanceClock,
}) => {
  await connectPayments(account);
  await setPostalAddress(account);
  const { bookingUrl } = await createBookingType(account, { priceMinor: 15_000 });
  const { id: courseId } = await createCourse(account, { access: 'paid', priceMinor: 24_900 });
  const invitation = { subject: 'Book a session', body: `<p>${bookingUrl}</p>` };
  await createAutomation(account, [{ type: 'add_tag', config: { tag: 'lead' } }]);
  const followUp = await createAutomation(
    account,
    [WAIT_ONE_DAY, { type: 'send_email', config: invitation }],
    { trigger: { type: 'tag_added', filter: { tag: 'lead' } } },
  );
  await createAutomation(account, [{ type: 'grant_course', config: { courseId } }], {
    trigger: { type: 'stage_changed', filter: { stage: 'customer' } },
  });
  await createAutomation(account, [{ type: 'add_tag', config: { tag: 'student' } }], {
    trigger: { type: 'lesson_completed', filter: { courseId } },
  });

  const email = await submitSignUpForm(page, await publishSignUpPage(account));
  const { contactId } = await waitForRun(account, followUp.id, 'waiting');

  await test.step('a day later, the email leads to a paid booking', async () => {
    await advanceClock(DAY_SECONDS);
    const { body } = await waitForOutboxItem(email, /^Book a session/);
    await bookInBrowser(page, body.match(/http\S+/)![0], { email });
    await payAtCheckout(page);
  });

  await test.step('the new customer gets the course and completes a lesson', async () => {
    await page.goto((await waitForInvitationUrl(email)).href);
    await getButton(page, 'Start in the browser').click();
    await page.getByRole('link', { name: 'Start the course' }).click();
    await getButton(page, 'Mark complete').click();
  });

  await openApp(page, account, `/contact/${contactId}`);
  await expect(getVisibleText(page, 'student')).toBeVisible();
});
