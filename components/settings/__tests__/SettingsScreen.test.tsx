import { screen } from '@testing-library/react-native';

import { FakeBilling } from '@/dev/billing.fake';
import { renderScreen } from '@/jest/renderScreen';

import { SettingsScreen } from '../SettingsScreen';

it.each([
  ['owner', 3],
  ['team', 0],
] as const)('shows role=%s %d rows that need an owner', async (role, rowCount) => {
  await renderScreen(<SettingsScreen />, {
    adapters: { billing: new FakeBilling() },
    workspace: { role },
  });

  expect(screen.queryAllByText(/^(Workspace|Plan|Export your data)$/)).toHaveLength(rowCount);
});

it('has no Plan row without a billing adapter', async () => {
  await renderScreen(<SettingsScreen />, { adapters: { billing: undefined } });

  expect(screen.queryByText('Plan')).not.toBeOnTheScreen();
});
