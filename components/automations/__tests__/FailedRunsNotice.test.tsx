import { screen, userEvent } from '@testing-library/react-native';

import { buildAutomation } from '@/jest/records';
import { renderScreen } from '@/jest/renderScreen';

import { FailedRunsNotice } from '../FailedRunsNotice';

function renderNotice(retryableCount: number) {
  return renderScreen(<FailedRunsNotice automation={buildAutomation({ failed: 5 })} />, {
    mockApi: (mock) => {
      mock.onGet(/automation-1\/retryable-count/).reply(200, { count: retryableCount });
      mock.onPost(/automation-1\/retry/).reply(200, { count: 2 });
    },
  });
}

it('counts only the failed runs that can be retried', async () => {
  await renderNotice(1);

  expect(await screen.findByText('A step failed for 1 contact.')).toBeOnTheScreen();
});

it('shows how many runs the server retried', async () => {
  await renderNotice(3);

  await userEvent.press(await screen.findByRole('button', { name: 'Retry all' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Trying again for 2 contacts')).toBeOnTheScreen();
});
