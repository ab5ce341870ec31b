import { getButton, getTextbox, getVisibleText, openApp } from '../support/app';
import { holdAndMove } from '../support/dragging';
import { test, expect } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('forms with entries', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, '/forms');
  await getButton(page, /Mastermind application/).waitFor();
  await captureScreen(page, 'forms/list');
  await getButton(page, /Mastermind application/).click();
  await getButton(page, /Daniel Reyes/).waitFor();
  await captureScreen(page, 'forms/entries');
  await page.getByRole('tab', { name: 'Preview' }).click();
  await captureScreen(page, 'forms/preview');
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'forms/delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Edit form').click();
  await captureScreen(page, 'forms/builder');
  await getButton(page, /^First name/).click();
  await captureScreen(page, 'forms/question');
});

test('new form', async ({ page, account }) => {
  await openApp(page, account, '/forms');
  await getButton(page, 'Create a form').waitFor();
  await captureScreen(page, 'forms/empty');
  await getButton(page, 'Create a form').click();
  await captureScreen(page, 'forms/templates');
  await getButton(page, 'Session intake').click();
  await getButton(page, 'Add a question').click();
  await captureScreen(page, 'forms/question-types');
  await getButton(page, 'Choice').click();
  await getTextbox(page, 'Question').fill(
    'Which of these best describes where your business is today, and where you hope it will be?',
  );
  await captureScreen(page, 'forms/choice');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save form').click();
  await getVisibleText(page, 'Add at least one option.').waitFor();
  await captureScreen(page, 'forms/invalid');
  await getButton(page, /^Which of these/).click();
  await getButton(page, 'Remove').click();
  await getButton(page, 'Save form').click();
  await getButton(page, /^Session intake/).click();
  await captureScreen(page, 'forms/entries-empty');
  await getButton(page, 'Open your booking types').click();
  await getButton(page, 'Create a booking type').waitFor();
});

test('form picker', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, '/booking-type/new');
  await getButton(page, /No form$/).click();
  await page.getByRole('radio', { name: /Discovery call intake/ }).waitFor();
  await captureScreen(page, 'forms/picker');
  await getButton(page, 'New form').click();
  await captureScreen(page, 'forms/picker-new');
  for (let index = 0; index < 7; index++) {
    await getButton(page, 'Add a question').click();
    await getButton(page, 'Short answer').click();
    await getButton(page, 'Done').click();
    await getButton(page, 'Done').waitFor({ state: 'hidden' });
  }
  const handle = page.getByRole('img', { name: /^Drag to reorder What/ });
  await handle.hover();
  await holdAndMove(page, handle, (await getButton(page, 'Save form').boundingBox())!.y - 20);
  await expect(getButton(page, 'Add a question')).toBeInViewport();
  await page.mouse.up();
  await captureScreen(page, 'forms/picker-reordered');
});
