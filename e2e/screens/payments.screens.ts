import { createUniqueEmail, waitForOutboxItem } from '../support/api';
import { getButton, getTextbox, openApp } from '../support/app';
import { createPaidAppointment, createPaidSessionType } from '../support/appointments';
import { test } from '../support/fixtures';
import { connectPayments, createPackage, fillPackageOrder } from '../support/payments';
import {
  capturePublicPage,
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';
import { addTeamMember } from '../support/team';

test('payments', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, '/payments');
  await getButton(page, 'Review').waitFor();
  await captureScreen(page, 'payments/list');
  await getButton(page, 'Review').click();
  await getButton(page, /Refund failed/)
    .first()
    .click();
  await captureScreen(page, 'payments/detail');
  await getButton(page, 'Refund').click();
  await captureScreen(page, 'payments/refund');
  await page.getByRole('radio', { name: 'Part of it' }).click();
  await captureScreen(page, 'payments/refund-partial');
});

test('packages', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, '/payments?tab=packages');
  await getButton(page, /Launch sprint/).waitFor();
  await captureScreen(page, 'payments/packages');
  await getButton(page, /Six-session package/).click();
  await captureScreen(page, 'payments/package');
  await getButton(page, /Amara/).click();
  await captureScreen(page, 'payments/purchase-actions');
  await getButton(page, 'Close').click();
  await getButton(page, 'Edit package').click();
  await getTextbox(page, 'Total price').fill('810');
  await captureScreen(page, 'payments/package-form');
});

test('contact payments', async ({ page, demoAccount }) => {
  const { data } = await demoAccount.api.get('/contacts', { params: { search: 'amara' } });
  await openApp(page, demoAccount, `/contact/${data.items[0].id}`);
  await page.getByRole('tab', { name: 'Payments' }).click();
  await captureScreen(page, 'payments/contact');
  await getButton(page, 'Add a package').click();
  await captureScreen(page, 'payments/add-package');
});

test('coupons', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount, '/payments?tab=coupons');
  await getButton(page, /FRIEND50/).waitFor();
  await captureScreen(page, 'payments/coupons');
  await getButton(page, /FRIEND50/).click();
  await captureScreen(page, 'payments/coupon-form');

  await getButton(page, 'Delete coupon').click();
  await captureScreen(page, 'payments/coupon-delete');
});

test('payment account', async ({ page, account }) => {
  await openApp(page, account, '/payments');
  await getButton(page, 'Set up payments').waitFor();
  await captureScreen(page, 'payments/empty');
  await getButton(page, 'Set up payments').click();
  await getButton(page, 'Connect').click();
  await captureScreen(page, 'payments/account-invalid');
  await getTextbox(page, 'Profile ID').fill('pro_northlight');
  await getButton(page, 'Connect').click();
  await getButton(page, 'Payment account').click();
  await getButton(page, 'Disconnect account').waitFor();
  await captureScreen(page, 'payments/account-connected');
  await getButton(page, 'Disconnect account').click();
  await captureScreen(page, 'payments/account-disconnect');
});

test('server without a payment gateway', async ({ page, account }) => {
  await page.route('**/payment-account', (route) =>
    route.fulfill({
      json: { isGatewayConfigured: false, accountId: null },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
  await openApp(page, account, '/settings/payments');
  await page.getByText('Not connected').waitFor();
  await captureScreen(page, 'payments/account-no-gateway');
});

test('payments error', async ({ page, account }) => {
  await failRequests(page, '/payments');
  await openApp(page, account, '/payments');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'payments/error');
  await page.getByRole('tab', { name: 'Packages' }).click();
  await captureScreen(page, 'payments/packages-empty');
});

test('long payment content', async ({ page, account }) => {
  const offer = await createPackage(account, {
    name: 'The complete executive leadership transformation year',
    priceMinor: 123_456_789,
    sessionCount: 120,
  });
  const { data: contact } = await account.api.post('/contacts', {
    firstName: 'Maximiliana',
    lastName: 'Featherstonehaugh-Cholmondeley',
    email: createUniqueEmail(),
  });
  await account.api.post('/package-purchases', {
    packageId: offer.id,
    contactId: contact.id,
    isPaidElsewhere: true,
  });
  await openApp(page, account, '/payments');
  await getButton(page, /Maximiliana/).waitFor();
  await captureScreen(page, 'payments/long-list');
  await page.getByRole('radio', { name: 'Refunded' }).click();
  await captureScreen(page, 'payments/no-results');
  await page.getByRole('tab', { name: 'Packages' }).click();
  await getButton(page, /The complete/).click();
  await captureScreen(page, 'payments/long-package');
});

test('payment for an appointment', async ({ page, account }) => {
  await account.api.post('/coupons', { code: 'WELCOME20', percentOff: 20 });
  const { id } = await createPaidSessionType(account);
  const { paymentId } = await createPaidAppointment(id, { couponCode: 'WELCOME20' });
  await account.api.post(`/payments/${paymentId}/refunds`, { amountMinor: 6000 });
  await openApp(page, account, `/payment/${paymentId}`);
  await page.getByText('Partly refunded').waitFor();
  await captureScreen(page, 'payments/detail-appointment');
});

test('payment account for a team member', async ({ page, account }) => {
  await openApp(page, await addTeamMember(account), '/settings/payments');
  await page.getByText('Not connected').waitFor();
  await captureScreen(page, 'payments/account-team');
});

test('first coupon', async ({ page, account }) => {
  await openApp(page, account, '/payments?tab=coupons');
  await getButton(page, 'Create a coupon').waitFor();
  await captureScreen(page, 'payments/coupons-empty');
  await getButton(page, 'Create a coupon').click();
  await getButton(page, 'Save coupon').click();
  await captureScreen(page, 'payments/coupon-invalid');
  await getTextbox(page, 'Code').fill('SPRING');
  await getTextbox(page, 'Percent off').fill('15');
  await stallRequests(page, '/coupons');
  await getButton(page, 'Save coupon').click();
  await captureScreen(page, 'payments/coupon-saving');
});

test('payment confirmed after the return', async ({ page, account }) => {
  await connectPayments(account);
  await page.goto((await createPackage(account)).url);
  await fillPackageOrder(page, createUniqueEmail());
  await getButton(page, 'Continue').click();
  await getButton(page, 'Pay').waitFor();
  const checkoutUrl = page.url();
  await page.getByRole('link', { name: /Back to/ }).click();
  await capturePublicPage(page, 'checkout/processing');
  await page.request.post(checkoutUrl, { form: { status: 'succeeded' } });
  await page.getByRole('heading', { name: 'You’re all set' }).waitFor();
  await capturePublicPage(page, 'checkout/paid');
});

test('package checkout', async ({ page, account }) => {
  await connectPayments(account);
  await account.api.post('/coupons', { code: 'WELCOME20', percentOff: 20 });
  const email = createUniqueEmail();
  const description = 'Three months of steady support, with a clear next step after every session.';
  await page.goto((await createPackage(account, { description })).url);
  await fillPackageOrder(page, email);
  await page.getByLabel('Coupon code').fill('WELCOME20');
  await getButton(page, 'Apply').click();
  await page.getByText('$640').waitFor();
  await capturePublicPage(page, 'checkout/package');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Pay').waitFor();
  await capturePublicPage(page, 'checkout/fake');
  await page.getByRole('link', { name: /Back to/ }).click();
  await getButton(page, 'Back to the payment page').click();
  await getButton(page, 'Decline the card').click();
  await capturePublicPage(page, 'checkout/declined');
  await getButton(page, 'Try again').click();
  await getButton(page, 'Pay').click();
  await page.getByRole('link', { name: 'Book your sessions' }).click();
  await capturePublicPage(page, 'checkout/balance');
  await page.setContent((await waitForOutboxItem(email, /Your receipt/)).htmlBody!);
  await capturePublicPage(page, 'checkout/receipt');
  await page.setContent((await waitForOutboxItem(email, /ready to book/)).htmlBody!);
  await capturePublicPage(page, 'checkout/package-email');
});
