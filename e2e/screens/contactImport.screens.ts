import { getButton, getVisibleText, openApp } from '../support/app';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import {
  buildCsvFile,
  chooseImportFile,
  completeImport,
  getStartImportButton,
} from '../support/imports';
import { captureScreen, stallRequests } from '../support/screenshots';

const AUDIENCE_FILE = buildCsvFile([
  'Email Address,First Name,TAGS,OPTIN_TIME,UNSUB_TIME,LEID,EUID',
  'amara@example.com,Amara,"vip, webinar",2023-04-21 11:16:57,,1,a',
  'amara@example.com,Amara,retreat,,,1,a',
  'daniel@example,Daniel,,,,2,b',
  ',Priya,,,,3,c',
  'tom@example.com,Tom,,last spring,2025-03-03,4,d',
  ...Array.from({ length: 1200 }, (_, index) => `reader${index}@example.com`),
]);

test('import steps', async ({ page, account }) => {
  await openApp(page, account, '/import');
  await getButton(page, 'Choose a file').waitFor();
  await captureScreen(page, 'import/choose');
  await chooseImportFile(page, AUDIENCE_FILE);
  await getStartImportButton(page).waitFor();
  await captureScreen(page, 'import/review');
  await getButton(page, 'Discard import').click();
  await captureScreen(page, 'import/discard');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'TAGS: Tags').click();
  await captureScreen(page, 'import/column');
  await getButton(page, 'Close').click();
  await completeImport(page);
  await captureScreen(page, 'import/summary');
  await getButton(page, 'Undo import').click();
  await captureScreen(page, 'import/undo');
  await getButton(page, 'Undo').click();
  await getVisibleText(page, 'Import undone').waitFor();
  await captureScreen(page, 'import/undone');
  await getButton(page, 'Back').click();
  await chooseImportFile(page, buildCsvFile(['Email', '"ann@example.com'], 'clients.csv'));
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'import/refused');
});

test('import questions and worker states', async ({ page, account }) => {
  await openApp(page, account, '/import');
  const lines = [
    'Email,Status,Event Created Date & Time',
    'a.very.long.address@subdomain.example.com,Waiting to hear back after the second call,01/02/2024',
    'bo@example.com,Client,03/04/2024',
  ];
  await chooseImportFile(page, buildCsvFile(lines, 'Everyone from the spring retreat (final).csv'));
  await getStartImportButton(page).click();
  await captureScreen(page, 'import/date-order');
  await getVisibleText(page, /^Change this only/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'import/options');

  const path = `/contact-imports/${page.url().split('/').pop()}`;
  const { data: draft } = await account.api.get(path);
  const counts = {
    rowCount: 42_180,
    processedRowCount: 25_000,
    importedCount: 23_902,
    mergedCount: 1098,
  };
  for (const status of ['draft', 'running', 'failed']) {
    const json = { ...draft, ...counts, preview: null, status };
    await page.route(API_URL + path, (route) => route.fulfill({ json }));
    await page.reload();
    await getVisibleText(page, /^Step/).waitFor();
    await captureScreen(page, `import/long-${status}`, { isLoading: status === 'draft' });
  }
});

test('import upload', async ({ page, account }) => {
  await openApp(page, account, '/import');
  await getButton(page, 'Choose a file').waitFor();
  await stallRequests(page, '/contact-imports');
  await chooseImportFile(page, AUDIENCE_FILE);
  await captureScreen(page, 'import/uploading');
});
