import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { DRAFT_CAMPAIGN } from '@/jest/records';
import { renderScreen } from '@/jest/renderScreen';
import type { CampaignResponse } from '@/services/api/generated';

import { CampaignEditor } from '../CampaignEditor';
import { getDraftValues } from '../campaignValues';

function renderEditor(overrides: Partial<CampaignResponse> = {}) {
  return renderScreen(<CampaignEditor campaign={{ ...DRAFT_CAMPAIGN, ...overrides }} />, {
    mockApi: (mock) => mock.onPut().reply(200, DRAFT_CAMPAIGN),
  });
}

async function waitForSavedBody({ server }: Awaited<ReturnType<typeof renderEditor>>) {
  await waitFor(() => expect(server.history.put).toHaveLength(1));
  await screen.findByText(/Draft saved/);
  return JSON.parse(server.history.put[0]!.data).body;
}

it('names the character that forces UCS-2', async () => {
  await renderEditor({ body: `${'a'.repeat(70)}ł` });

  expect(await screen.findByText('ł makes segments shorter')).toBeOnTheScreen();
});

it('inserts a merge field with its fallback at the cursor', async () => {
  const editor = await renderEditor({ body: 'Hi , welcome' });
  fireEvent(await screen.findByLabelText('Message'), 'selectionChange', {
    nativeEvent: { selection: { start: 3, end: 3 } },
  });

  await userEvent.press(screen.getByRole('button', { name: 'Personalize' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Insert' }));

  expect(await waitForSavedBody(editor)).toBe('Hi {first_name|there}, welcome');
});

it('saves the HTML of the native editor as a fragment', async () => {
  const editor = await renderEditor({ channel: 'email' });
  // The group around the input has the same label.
  const input = (await screen.findAllByLabelText('Message')).at(-1)!;
  fireEvent(input, 'inputFocus', { nativeEvent: {} });

  fireEvent(input, 'changeHtml', { nativeEvent: { value: '<html>\n<p>Hi</p>\n</html>' } });

  expect(await waitForSavedBody(editor)).toBe('<p>Hi</p>');
});

it('saves an edit that an earlier session left on the device', async () => {
  const values = { ...getDraftValues(DRAFT_CAMPAIGN), body: 'Written offline' };
  await AsyncStorage.setItem(`test/campaignDraft/${DRAFT_CAMPAIGN.id}`, JSON.stringify(values));

  const editor = await renderEditor();

  expect(await waitForSavedBody(editor)).toBe('Written offline');
});

it('names a merge field that does not exist', async () => {
  await renderEditor({ isForAllContacts: true, body: 'Hi {nickname}' });

  await userEvent.press(await screen.findByRole('button', { name: 'Review and send' }));

  expect(await screen.findByText(/can’t fill in \{nickname\}/)).toBeOnTheScreen();
});
