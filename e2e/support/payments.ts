import type { Page } from '@playwright/test';

import type { Account } from './api';
import { getButton } from './app';
import { createBookingType } from './booking';

export async function connectPayments({ api }: Account) {
  await api.put('/payment-account', { accountId: 'pro_northlight' });
}

/** Creates the $150 booking type that a package needs. */
export function createPaidBookingType(account: Account) {
  return createBookingType(account, { priceMinor: 15_000 });
}

export async function createPackage(account: Account, overrides: object = {}) {
  const bookingType = await createPaidBookingType(account);
  const body = {
    name: 'Six-session package',
    bookingTypeId: bookingType.id,
    sessionCount: 6,
    priceMinor: 80_000,
    ...overrides,
  };
  return (await account.api.post('/packages', body)).data;
}

export async function fillPackageOrder(page: Page, email: string) {
  await page.getByLabel('Your name').fill('Ann Lee');
  await page.getByLabel('Email').fill(email);
}

/** Buys the package by card, as a client would. */
export async function buyPackage(page: Page, url: string, email: string) {
  await page.goto(url);
  await fillPackageOrder(page, email);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Pay').click();
  await page.getByRole('heading', { name: 'You’re all set' }).waitFor();
}
