import { getButton, openApp } from './support/app';
import { createContacts, getLeadCard, liftLeadCard, listFirstNames } from './support/contactList';
import { expect, test } from './support/fixtures';

const SECOND_COLUMN_X = 320;
const RIGHT_EDGE_X = 385;

test.use({ hasTouch: true });

test.beforeEach(async ({ page, account }) => {
  await createContacts(account, { Ann: {} });
  await openApp(page, account, '/contacts?view=board');
});

test('dragging a card to the next column changes its stage', async ({ page, account }) => {
  const touch = await liftLeadCard(getLeadCard(page, 'New', 'Ann'));

  await touch.moveTo(SECOND_COLUMN_X);
  await touch.endTouch();

  await expect(getLeadCard(page, 'Contacted', 'Ann')).toBeVisible();
  await expect.poll(() => listFirstNames(account, 'stages=contacted')).toEqual(['Ann']);
});

test('holding a card at the edge scrolls to the last column', async ({ page, account }) => {
  const touch = await liftLeadCard(getLeadCard(page, 'New', 'Ann'));

  await touch.moveTo(RIGHT_EDGE_X);
  await expect(page.getByRole('group', { name: 'Lost' })).toBeInViewport({ ratio: 0.9 });
  await touch.endTouch();

  await expect.poll(() => listFirstNames(account, 'stages=lost')).toEqual(['Ann']);
});

test('Undo reverses a move made from the menu', async ({ page, account }) => {
  await getButton(page, 'Move Ann to').click();
  await getButton(page, 'Customer').click();
  await expect.poll(() => listFirstNames(account, 'stages=customer')).toEqual(['Ann']);

  await getButton(page, 'Undo').click();

  await expect.poll(() => listFirstNames(account, 'stages=new')).toEqual(['Ann']);
});
