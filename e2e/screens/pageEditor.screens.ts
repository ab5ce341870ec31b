import { getButton, getTextbox, getVisibleText, openApp } from '../support/app';
import { test } from '../support/fixtures';
import { createFunnel, openEditor, saveBlocks } from '../support/funnels';
import { connectPayments } from '../support/payments';
import {
  capturePublicPage,
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';

const BLOCK_NAMES = [
  'Text',
  'Button',
  'Image',
  'Video',
  'Countdown',
  'Form',
  'Checkout',
  'Booking',
  'Feature list',
  'Testimonial',
  'FAQ',
  'Divider',
];

test('editor', async ({ page, account, context }) => {
  const { pageId } = await createFunnel(account);
  await openEditor(page, account, pageId);
  await captureScreen(page, 'editor/canvas');
  await getButton(page, 'Theme').click();
  await captureScreen(page, 'editor/theme');
  await page.getByRole('radio', { name: 'Fonts' }).click();
  await captureScreen(page, 'editor/fonts');
  await getButton(page, 'Done').click();
  await getButton(page, 'Page settings').click();
  await captureScreen(page, 'editor/settings');
  await getTextbox(page, 'Slug').fill('Sale Page!');
  await captureScreen(page, 'editor/settings-invalid');
  await getTextbox(page, 'Slug').fill('guide');
  await getButton(page, 'Done').click();
  await getButton(page, 'Preview').click();
  await page.frameLocator('iframe').getByRole('heading').first().waitFor();
  await captureScreen(page, 'editor/preview');
  await getButton(page, 'Back').click();
  await getButton(page, /^Heading block Price/).click();
  await captureScreen(page, 'editor/heading');
  await getButton(page, 'Move down').scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor/placement');
  await getButton(page, 'Publish').click();
  await getVisibleText(page, 'You’re live!').waitFor();
  await captureScreen(page, 'editor/published');
  await getButton(page, 'Close').click();
  await context.setOffline(true);
  await getTextbox(page, 'Your heading').fill('Charge what you’re *worth*');
  await captureScreen(page, 'editor/offline');
  await saveBlocks(account, pageId, [{ type: 'heading', props: { text: 'A teammate’s version' } }]);
  await context.setOffline(false);
  await getButton(page, 'Use mine').waitFor();
  await captureScreen(page, 'editor/conflict');
});

test('loading and a failed save', async ({ page, account }) => {
  const { pageId } = await createFunnel(account, 'power-hour');
  await stallRequests(page, `/pages/${pageId}`);
  await openApp(page, account, `/page/${pageId}`);
  await captureScreen(page, 'editor/loading', { isLoading: true });
  await page.unrouteAll();
  await page.reload();
  await getButton(page, /^Heading block One hour/).click();
  await failRequests(page, `/pages/${pageId}`);
  await page.getByRole('radio', { name: 'Medium' }).click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'editor/save-failed');
});

test('blocks', async ({ page, account }) => {
  await openEditor(page, account, (await createFunnel(account, null)).pageId);
  await captureScreen(page, 'blocks/blank');
  await getButton(page, 'Add').click();
  await captureScreen(page, 'blocks/palette');
  for (const name of BLOCK_NAMES) {
    await getButton(page, name).click();
    await captureScreen(page, `blocks/${name.toLowerCase().replace(' ', '-')}`);
    await getButton(page, 'Add a block below').click();
  }
});

test('published website', async ({ page, account }) => {
  await connectPayments(account);
  const { funnel, pageId } = await createFunnel(account, null);
  const weeklyHours = [2, 3, 4].map((day) => ({ day, start: '09:00', end: '17:00' }));
  const { data: bookingType } = await account.api.post('/booking-types', {
    name: 'Discovery call',
    durationMin: 20,
    weeklyHours,
  });
  const artworkUrl = '/static/artwork/desert-hills.svg';
  const offer = { kind: 'product', name: 'The autumn retreat', priceMinor: 129_000 };
  await saveBlocks(
    account,
    pageId,
    [
      { type: 'image', props: { url: artworkUrl, shape: 'banner', ratio: 'wide' } },
      { type: 'heading', props: { text: 'Three quiet days in *the desert*', size: 'large' } },
      { type: 'video', props: { url: 'example.com/film', posterUrl: artworkUrl } },
      { type: 'button', props: { label: 'Read the guide', layout: 'row', note: 'Free' } },
      {
        type: 'booking',
        props: { bookingTypeId: bookingType.id, buttonLabel: 'Pick a time' },
        style: { background: 'inverse' },
      },
      {
        type: 'checkout',
        props: { offer, buttonLabel: 'Reserve my room' },
        style: { background: 'inverse', column: 'right' },
      },
    ],
    'noir',
  );
  await account.api.post(`/funnels/${funnel.id}/pages`, { templateId: 'pricing-guide' });
  await account.api.put(`/funnels/${funnel.id}`, { ...funnel, hasNavigation: true });
  await account.api.post(`/funnels/${funnel.id}/publish`);
  await page.goto(funnel.url);
  await capturePublicPage(page, 'funnels/website');
  await openEditor(page, account, pageId);
  await getButton(page, 'Booking block').click();
  await captureScreen(page, 'blocks/booking-calendar');
});
