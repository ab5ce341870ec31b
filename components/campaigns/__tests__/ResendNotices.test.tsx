import { screen, userEvent } from '@testing-library/react-native';

import { DRAFT_CAMPAIGN } from '@/jest/records';
import { renderScreen } from '@/jest/renderScreen';

import { ResendNotices } from '../ResendNotices';

async function pressButtons(names: string[]) {
  const campaign = {
    ...DRAFT_CAMPAIGN,
    status: 'sent' as const,
    retryableCount: 2,
    unconfirmedCount: 3,
  };
  const { server } = await renderScreen(<ResendNotices campaign={campaign} />, {
    mockApi: (mock) => mock.onPost(/campaigns/).reply(200, campaign),
  });
  for (const name of names) await userEvent.press(await screen.findByRole('button', { name }));
  await screen.findByText('Sending again');
  return server.history.post.map(({ url }) => url);
}

it('retries refused messages without a confirmation', async () => {
  expect(await pressButtons(['Retry'])).toEqual([expect.stringMatching(/\/retry$/)]);
});

it('resends unconfirmed messages once, after a confirmation', async () => {
  expect(await pressButtons(['Send again', 'Send anyway'])).toEqual([
    expect.stringMatching(/\/resend-unconfirmed$/),
  ]);
});
