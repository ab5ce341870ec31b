import { screen, userEvent } from '@testing-library/react-native';

import { buildAutomation } from '@/jest/records';
import { renderScreen } from '@/jest/renderScreen';

import { FailedRunsNotice } from '../FailedRunsNotice';

it('shows how many runs the server retried', async () => {
  await renderScreen(<FailedRunsNotice automation={buildAutomation({ failed: 3 })} />, {
    mockApi: (mock) => mock.onPost(/automations\/automation-1\/retry/).reply(200, { count: 2 }),
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Retry all' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Trying again for 2 contacts')).toBeOnTheScreen();
});
