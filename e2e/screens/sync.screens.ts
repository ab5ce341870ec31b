import { getButton, getVisibleText, openApp } from '../support/app';
import { test } from '../support/fixtures';
import { addNote, editContactField, openRejectedCreate } from '../support/offline';
import { captureScreen } from '../support/screenshots';

test('pending, conflicting and rejected changes', async ({ page, account: { api }, account }) => {
  const { id } = (
    await api.post('/contacts', {
      firstName: 'Amara',
      lastName: 'Lindqvist',
      email: 'amara@example.com',
    })
  ).data;
  await openApp(page, account, `/contact/${id}`);
  await getVisibleText(page, 'Amara Lindqvist').waitFor();
  await page.context().setOffline(true);
  await editContactField(page, 'Last name', 'Lindqvist-Berg');
  await api.patch(`/contacts/${id}`, { lastName: 'Berg', updatedAt: new Date() });
  await api.post('/contacts', { email: 'studio@example.com' });
  await editContactField(page, 'Email', 'studio@example.com');
  await addNote(page, 'Wants to start the spring group in March.');
  await captureScreen(page, 'sync/contact-offline');
  await getButton(page, 'View').click();
  await captureScreen(page, 'sync/pending');
  await page.context().setOffline(false);
  await getButton(page, 'Discard').waitFor();
  await captureScreen(page, 'sync/review');
  await getButton(page, 'Keep saved').click();
  await getButton(page, 'Discard').click();
  await captureScreen(page, 'sync/discard');
  await page.getByRole('dialog').locator(getButton(page, 'Discard')).click();
  await captureScreen(page, 'sync/empty');
});

test('a duplicate contact made offline', async ({ page, account }) => {
  await openRejectedCreate(page, account);
  await captureScreen(page, 'sync/duplicate');
});
