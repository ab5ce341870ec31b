import type { Page } from '@playwright/test';

import { waitForOutboxItem } from './api';
import { getButton, getTextbox } from './app';

export async function requestCode(page: Page, email: string) {
  await getTextbox(page, 'Email').fill(email);
  await getButton(page, 'Email me a code').click();
  await getTextbox(page, 'Six-digit code').waitFor();
}

export async function signInWithCode(page: Page, email: string) {
  await requestCode(page, email);
  const { body } = await waitForOutboxItem(email, /sign-in code/);
  await getTextbox(page, 'Six-digit code').fill(/\d{6}/.exec(body)![0]);
}

export async function submitWorkspaceForm(page: Page) {
  await getTextbox(page, 'Your name').fill('Maya Ellison');
  await getTextbox(page, 'Business name').fill('Northlight Coaching');
  await getButton(page, 'Create workspace').click();
}
