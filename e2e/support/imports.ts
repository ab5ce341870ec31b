import { expect, type FileChooser, type Page } from '@playwright/test';

import { getButton } from './app';

type ChosenFile = Parameters<FileChooser['setFiles']>[0];

export function getSamplePath(fileName: string) {
  return `server/tests/contact_imports/samples/${fileName}`;
}

export function buildCsvFile(lines: string[], name = 'audience.csv') {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

export async function chooseImportFile(page: Page, file: ChosenFile) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (await fileChooser).setFiles(file);
}

export function getStartImportButton(page: Page) {
  return getButton(page, /^Import [\d,]+ contacts?$/);
}

export async function completeImport(page: Page) {
  await getStartImportButton(page).click();
  await expect(page.getByRole('heading', { name: 'Import finished' })).toBeVisible();
}

/** Goes from the import screen to the summary, accepting the proposed columns. */
export async function importContactFile(page: Page, file: ChosenFile) {
  await chooseImportFile(page, file);
  await completeImport(page);
}
