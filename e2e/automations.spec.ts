import type { Page } from '@playwright/test';

import { type Account, waitForOutboxItem } from './support/api';
import { getButton, getTextbox, getVisibleText, openApp } from './support/app';
import {
  createAutomation,
  createLead,
  publishSignUpPage,
  SEND_EMAIL,
  submitSignUpForm,
  WAIT_ONE_DAY,
  waitForRun,
} from './support/automations';
import { setPostalAddress } from './support/campaigns';
import { holdAndMove } from './support/dragging';
import { expect, test } from './support/fixtures';

const DAY_MS = 86_400_000;

async function listStepTypes({ api }: Account, automationId: string) {
  const { steps } = (await api.get(`/automations/${automationId}`)).data;
  return steps.map((step: { type: string }) => step.type);
}

function chooseTile(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

test('a submitted form starts a run that waits one day', async ({ page, account }) => {
  const { id } = await createAutomation(account, [WAIT_ONE_DAY, SEND_EMAIL]);

  await submitSignUpForm(page, await publishSignUpPage(account));

  const { resumeAt } = await waitForRun(account, id, 'waiting');
  expect((Date.parse(resumeAt) - Date.now()) / DAY_MS).toBeCloseTo(1);
  await openApp(page, account, `/automations/${id}`);
  await page.getByRole('tab', { name: 'Run log' }).click();
  await expect(getButton(page, /Waiting Wait\s1\sday\s· Until/)).toBeVisible();
});

test('a coach builds an automation, tests it and turns it on', async ({ page, account }) => {
  await createLead(account);
  await openApp(page, account, '/automations/new');
  await getButton(page, 'Blank').click();

  await getButton(page, 'Add the first step').click();
  await chooseTile(page, 'Send text');
  await page.getByRole('textbox').fill('Hi {first_name}, welcome');
  await getButton(page, 'Save step').click();
  await getButton(page, 'Insert a step before Send text').click();
  await chooseTile(page, 'Wait');
  await getTextbox(page, 'Wait for').fill('3');
  await getButton(page, 'Save step').click();
  await getButton(page, 'Test run').click();
  await getButton(page, /Ann Lee/).click();
  await expect(getVisibleText(page, /^(Wait 3 days|Hi Ann, welcome)$/)).toHaveText([
    'Wait 3 days',
    'Hi Ann, welcome',
  ]);

  await getButton(page, 'Back').click();
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();
});

test('every preset opens in the builder', async ({ page, account }) => {
  await openApp(page, account, '/automations');

  for (const name of ['Welcome', 'Win back', 'Onboard', 'Follow up', 'Ask for', 'Rebook']) {
    await getButton(page, 'New automation').click();
    await getButton(page, new RegExp(`^${name}`)).click();
    await expect(getButton(page, /^Send email/).first()).toBeVisible();
    await getButton(page, 'Back').click();
  }
});

test('a trigger that would make a loop is refused', async ({ page, account }) => {
  const { id } = await createAutomation(account, [
    { type: 'move_stage', config: { stage: 'qualified' } },
  ]);
  await openApp(page, account, `/automations/${id}/trigger`);

  await getButton(page, /^When a form/).click();
  await chooseTile(page, 'Stage changed');
  await page.getByRole('radio', { name: 'Qualified' }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText('That would make a loop');
});

test('a step moves by dragging', async ({ page, account }) => {
  const { id } = await createAutomation(account, [WAIT_ONE_DAY, SEND_EMAIL]);
  await openApp(page, account, `/automations/${id}`);
  await getButton(page, /^Send email/).hover();
  const target = (await getButton(page, /^Send email/).boundingBox())!;

  await holdAndMove(page, getButton(page, /^Wait 1 day/), target.y + target.height);
  await page.mouse.up();
  await expect.poll(() => listStepTypes(account, id)).toEqual(['send_email', 'wait']);
});

async function openStepMenu(page: Page, account: Account) {
  const { id } = await createAutomation(account, [{ ...WAIT_ONE_DAY, id: 'wait' }, SEND_EMAIL]);
  await openApp(page, account, `/automations/${id}/step?stepId=wait`);
  await getButton(page, 'More actions').click();
  return id;
}

test('a step moves from its menu', async ({ page, account }) => {
  const id = await openStepMenu(page, account);

  await chooseTile(page, 'Move down');

  await expect.poll(() => listStepTypes(account, id)).toEqual(['send_email', 'wait']);
});

test('a step is deleted from its menu', async ({ page, account }) => {
  const id = await openStepMenu(page, account);

  await chooseTile(page, 'Delete');
  await getButton(page, 'Delete step').click();

  await expect.poll(() => listStepTypes(account, id)).toEqual(['send_email']);
});

test('a contact is added by hand, and the run is stopped', async ({ page, account }) => {
  await createAutomation(account, [WAIT_ONE_DAY, SEND_EMAIL]);
  await openApp(page, account, `/contact/${(await createLead(account)).id}`);

  await getButton(page, 'More actions').click();
  await chooseTile(page, 'Add to automation');
  await page.getByRole('radio', { name: 'Welcome' }).click();
  await getButton(page, 'Add contact').click();
  await page.getByRole('tab', { name: 'Details' }).click();
  await getButton(page, /^Welcome Waiting/).click();
  await getButton(page, 'Stop for this contact').click();
  await getButton(page, 'Stop').click();

  await expect(getVisibleText(page, 'You or a teammate stopped it.')).toBeVisible();
});

test('a selection of contacts is added to an automation', async ({ page, account }) => {
  await setPostalAddress(account);
  await createAutomation(account, [SEND_EMAIL]);
  const leads = [await createLead(account), await createLead(account, 'Ben')];
  await openApp(page, account, '/contacts');

  await getButton(page, /^Ann Lee/).click({ delay: 800 });
  await getButton(page, 'Select all').click();
  await getButton(page, 'Automate').click();
  await page.getByRole('radio', { name: 'Welcome' }).click();
  await getButton(page, 'Add 2 contacts').click();

  const emails = await Promise.all(leads.map(({ email }) => waitForOutboxItem(email, /guide/)));
  expect(emails.map(({ subject }) => subject)).toEqual(['Your guide, Ann', 'Your guide, Ben']);
});
