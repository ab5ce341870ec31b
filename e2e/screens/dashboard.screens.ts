import { getButton, getVisibleText, openApp } from '../support/app';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { captureScreen, failRequests, stallRequests } from '../support/screenshots';

test('dashboard and Grow tab', async ({ page, demoAccount }) => {
  await openApp(page, demoAccount);
  await getVisibleText(page, 'Revenue, last 30 days').waitFor();
  await captureScreen(page, 'dashboard/home');
  await page.getByRole('tab', { name: 'Grow' }).click();
  await captureScreen(page, 'dashboard/grow');
  await getButton(page, 'Create').click();
  await captureScreen(page, 'dashboard/grow-create');
});

test('empty workspace', async ({ page, account }) => {
  await openApp(page, account);
  await getVisibleText(page, 'Import contacts').waitFor();
  await captureScreen(page, 'dashboard/home-empty');
  await page.getByRole('tab', { name: 'Grow' }).click();
  await captureScreen(page, 'dashboard/grow-empty');
});

test('loading', async ({ page, account }) => {
  await stallRequests(page, '/dashboard');
  await stallRequests(page, '/marketing-summary');
  await openApp(page, account);
  await getButton(page, 'Settings').waitFor();
  await captureScreen(page, 'dashboard/home-loading', { isLoading: true });
  await page.getByRole('tab', { name: 'Grow' }).click();
  await captureScreen(page, 'dashboard/grow-loading', { isLoading: true });
});

test('error', async ({ page, account }) => {
  await failRequests(page, '/dashboard');
  await failRequests(page, '/marketing-summary');
  await openApp(page, account);
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'dashboard/home-error');
  await page.getByRole('tab', { name: 'Grow' }).click();
  await getVisibleText(page, 'We couldn’t load your figures.').waitFor();
  await captureScreen(page, 'dashboard/grow-error');
});

test('long names and large figures', async ({ page, demoAccount }) => {
  const { data: dashboard } = await demoAccount.api.get('/dashboard');
  const contact = { displayName: 'Alexandria Montgomery-Featherstonehaugh' };
  const startAt = new Date().toISOString();
  const longAppointment = {
    contact,
    name: 'Quarterly business strategy intensive',
    startAt,
    endAt: '2099-01-01T00:00:00Z',
  };
  await page.route(`${API_URL}/dashboard`, (route) =>
    route.fulfill({
      json: {
        ...dashboard,
        newLeadCount: 128_400,
        unreadConversationCount: 1250,
        revenue: { ...dashboard.revenue, totalMinor: 123_456_789, previousTotalMinor: 150_000_000 },
        todayAppointments: [
          { ...longAppointment, id: '1', status: 'booked', videoUrl: 'https://example.com/call' },
          { ...longAppointment, id: '2', status: 'pending_payment' },
        ],
      },
    }),
  );
  await openApp(page, demoAccount);
  await getButton(page, 'Join').waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, 'dashboard/home-extreme-offline');
});

test('crash', async ({ page, account }) => {
  // React logs the error that this test causes, which would fail the test.
  await page.addInitScript(() => {
    console.error = () => {};
  });
  await page.route(`${API_URL}/dashboard`, (route) => route.fulfill({ json: {} }));
  await openApp(page, account);
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'dashboard/crash');
});
