import type { Page } from '@playwright/test';

import { getButton, getVisibleText, openApp } from '../support/app';
import { createAutomation, WAIT_ONE_DAY } from '../support/automations';
import { test } from '../support/fixtures';
import { captureScreen, failRequests, stallRequests } from '../support/screenshots';

async function pressAndCapture(page: Page, buttonName: string | RegExp, name: string) {
  await getButton(page, buttonName).first().click();
  await captureScreen(page, `automations/${name}`);
}

function goBack(page: Page) {
  return getButton(page, 'Back').click();
}

test('builder and editors', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, '/automations');
  await getVisibleText(page, 'Welcome new leads').waitFor();
  await captureScreen(page, 'automations/list');
  await pressAndCapture(page, /^Welcome new leads/, 'builder');
  for (const [buttonName, name] of [
    [/^When a form/, 'trigger'],
    [/^Send email/, 'step-email'],
    [/^Wait 1 day/, 'step-wait'],
    [/^Has booked/, 'step-branch'],
    [/^Move to/, 'step-stage'],
    [/^Send text/, 'step-text'],
    [/^Stop early/, 'exit'],
  ] as const) {
    await pressAndCapture(page, buttonName, name);
    await goBack(page);
  }
  await captureScreen(page, 'automations/builder-end');
  await pressAndCapture(page, 'Add a step', 'step-types');
  await getButton(page, 'Add tag').click();
  await pressAndCapture(page, 'Save step', 'step-tag-invalid');
  await goBack(page);
  await page.getByRole('switch').click();
  await captureScreen(page, 'automations/turn-off');
});

test('test run and run log', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, '/automations');
  await getButton(page, /^Welcome new leads/).click();
  await getButton(page, 'Test run').click();
  await page.getByRole('dialog').getByRole('searchbox').fill('Sofia');
  await pressAndCapture(page, /Sofia Marchetti/, 'test-run');
  await goBack(page);
  await page.getByRole('tab', { name: 'Run log' }).click();
  await captureScreen(page, 'automations/run-log');
  await pressAndCapture(page, /^Priya/, 'run-failed');
  await goBack(page);
  await pressAndCapture(page, /^Sofia/, 'run-waiting');
  await getButton(page, /^Sofia/).click();
  await page.getByRole('tab', { name: 'Details' }).click();
  await getButton(page, 'Add to automation').scrollIntoViewIfNeeded();
  await captureScreen(page, 'automations/contact');
  await pressAndCapture(page, 'Add to automation', 'add-contact');
});

test('selection', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, '/contacts');
  await page.getByRole('searchbox').fill('Sofia');
  await getButton(page, /^Sofia Marchetti/).click({ delay: 800 });
  await captureScreen(page, 'automations/selection');
});

test('empty and incomplete states', async ({ page, account }) => {
  await openApp(page, account, '/automations');
  await getButton(page, 'Create an automation').waitFor();
  await captureScreen(page, 'automations/list-empty');
  await pressAndCapture(page, 'Create an automation', 'presets');
  await pressAndCapture(page, /^Onboard a buyer/, 'builder-incomplete');
  await pressAndCapture(page, /^Grant course/, 'step-course-empty');
  await pressAndCapture(page, 'More actions', 'step-menu');
  await page.goto('/automations/new');
  await pressAndCapture(page, 'Blank', 'builder-blank');
  await page.getByRole('tab', { name: 'Run log' }).click();
  await captureScreen(page, 'automations/run-log-empty');
  await page.getByRole('tab', { name: 'Steps' }).click();
  await getButton(page, /^When a form/).click();
  await pressAndCapture(page, /Tap to change/, 'trigger-types');
});

test('long content', async ({ page, account }) => {
  const tag = 'attended the spring mastermind weekend retreat';
  const condition = { rules: [{ field: 'tag', op: 'is', value: [tag] }] };
  const buildBranch = (step: object) => ({
    type: 'branch',
    config: { condition, yesSteps: [step, WAIT_ONE_DAY] },
  });
  const steps = [buildBranch(buildBranch(buildBranch({ type: 'remove_tag', config: { tag } })))];
  const { id } = await createAutomation(account, steps, { name: `Everyone who ${tag}` });
  await openApp(page, account, `/automations/${id}`);
  await getButton(page, 'Add a step').waitFor();
  await captureScreen(page, 'automations/builder-long');
});

test('loading and error states', async ({ page, account }) => {
  await stallRequests(page, '/automations');
  await openApp(page, account, '/automations');
  await captureScreen(page, 'automations/list-loading', { isLoading: true });
  await failRequests(page, '/automations');
  await page.reload();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'automations/list-error');
});

test('menu and confirmations', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, '/automations');
  await getButton(page, /^Welcome new leads/).click();
  await pressAndCapture(page, 'More actions', 'menu');
  await pressAndCapture(page, 'Delete', 'delete');
  await getButton(page, 'Cancel').click();
  await page.getByRole('tab', { name: 'Run log' }).click();
  await pressAndCapture(page, 'Retry all', 'retry-all');
  await getButton(page, 'Cancel').click();
  await getButton(page, /^Sofia/).click();
  await pressAndCapture(page, 'Stop for this contact', 'run-stop');
});

test('offline step', async ({ page, account }) => {
  const { id } = await createAutomation(account, [WAIT_ONE_DAY]);
  await openApp(page, account, `/automations/${id}`);
  await getButton(page, /^Wait 1 day/).click();
  await page.getByRole('radio', { name: '3 days' }).click();
  await page.context().setOffline(true);
  await getButton(page, 'Save step').click();
  await getVisibleText(page, /needs a connection/).waitFor();
  await captureScreen(page, 'automations/step-offline');
});
