import { screen, userEvent } from '@testing-library/react-native';

import { browserFiles } from '@/dev/browser/browserFiles';
import { renderScreen } from '@/jest/renderScreen';

import { ImportStartScreen } from '../ImportStartScreen';

async function chooseFile(byteCount: number, errorResponse = {}) {
  const file = { name: 'clients.csv', byteCount, formPart: new Blob(['Email']) };
  const { server } = await renderScreen(<ImportStartScreen />, {
    adapters: { files: { ...browserFiles, pickDocument: async () => file } },
    mockApi: (api) => {
      api.onGet(/contact-imports/).reply(200, { items: [], nextCursor: null });
      api.onPost(/contact-imports/).reply(422, errorResponse);
    },
  });
  await userEvent.press(await screen.findByRole('button', { name: 'Choose a file' }));
  return server;
}

it('refuses a file over 100 MB without uploading it', async () => {
  const server = await chooseFile(101 * 1024 ** 2);

  expect(await screen.findByText(/That file is over 100 MB/)).toBeOnTheScreen();
  expect(server.history.post.filter(({ url }) => url?.includes('contact-imports'))).toEqual([]);
});

it('names the row of a malformed file', async () => {
  await chooseFile(100, { code: 'import_malformed', fields: { 'rows.12': 'import_malformed' } });

  expect(await screen.findByText(/Row 12 has a misplaced quotation mark/)).toBeOnTheScreen();
});
