import type { Page } from '@playwright/test';

import { getButton, getTextbox, getVisibleText, openApp } from './support/app';
import { holdAndMove } from './support/dragging';
import { expect, test } from './support/fixtures';

async function saveForm(page: Page) {
  await getButton(page, 'Save form').click();
  await expect(getVisibleText(page, 'Form saved')).toBeVisible();
}

test('a form is built with a required choice question', async ({ page, account }) => {
  await openApp(page, account, '/forms');

  await getButton(page, 'Create a form').click();
  await getButton(page, 'Blank form').click();
  await getTextbox(page, 'Form name').fill('Retreat');
  await getButton(page, 'Add a question').click();
  await getButton(page, 'Choice').click();
  await getTextbox(page, 'Question').fill('Which room?');
  await getTextbox(page, 'Option 1').fill('Single');
  await page.getByRole('switch', { name: 'Required' }).click();
  await getButton(page, 'Done').click();
  await saveForm(page);

  await expect(getButton(page, /Retreat.*1 question/)).toBeVisible();
  expect((await account.api.get('/forms')).data.items[0].fields).toMatchObject([
    { label: 'Which room?', type: 'choice', required: true, options: ['Single'] },
  ]);
});

test('holding a question at the bottom edge scrolls it to the end', async ({ page, account }) => {
  const fields = [...'ABCDEFGHIJ'].map((key) => ({ key, label: `Question ${key}`, type: 'text' }));
  const { data: form } = await account.api.post('/forms', { name: 'Survey', fields });
  await openApp(page, account, `/forms/${form.id}/edit`);
  const handle = page.getByRole('img', { name: 'Drag to reorder Question A' });

  await holdAndMove(page, handle, (await getButton(page, 'Save form').boundingBox())!.y - 20);
  await expect(getButton(page, 'Add a question')).toBeInViewport({ ratio: 0.5 });
  await page.mouse.up();
  await saveForm(page);

  expect((await account.api.get(`/forms/${form.id}`)).data.fields.at(-1).key).toBe('A');
});

test('a form created in the picker is selected without leaving the screen', async ({
  page,
  account,
}) => {
  await openApp(page, account, '/booking-type/new');

  await getButton(page, 'Intake form: No form').click();
  await getButton(page, 'New form').click();
  await saveForm(page);

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, 'Intake form: Session intake')).toBeVisible();
});

test('an entry opens its contact', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, '/forms');
  await getButton(page, /Mastermind application/).click();

  await getButton(page, /Daniel Reyes/).click();

  await expect(page.getByRole('heading', { name: 'Daniel Reyes' })).toBeVisible();
});
