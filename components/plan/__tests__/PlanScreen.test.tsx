import { screen, userEvent } from '@testing-library/react-native';

import { FakeBilling } from '@/dev/billing.fake';
import { renderScreen } from '@/jest/renderScreen';

import { PlanScreen } from '../PlanScreen';

async function renderPlans() {
  const billing = new FakeBilling();
  await renderScreen(<PlanScreen />, { adapters: { billing } });
  await screen.findByText('Yearly');
  return billing;
}

it.each([
  ['succeed', 'You’re on Yearly'],
  ['cancel', 'Purchase cancelled'],
  ['fail', 'The purchase didn’t go through'],
] as const)('shows the result of a purchase with outcome=%s', async (outcome, expected) => {
  const billing = await renderPlans();
  billing.outcome = outcome;

  await userEvent.press(screen.getByRole('button', { name: 'Subscribe for $490 a year' }));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('restores the plan of the store account', async () => {
  const billing = await renderPlans();
  billing.storeSubscription = { planId: 'monthly', renewsAt: '2099-01-01T12:00:00Z' };

  await userEvent.press(screen.getByRole('button', { name: 'Restore purchases' }));

  expect(await screen.findByText('You’re on Monthly')).toBeOnTheScreen();
});

it('tells a team member that the plan is for owners', async () => {
  await renderScreen(<PlanScreen />, {
    adapters: { billing: new FakeBilling() },
    workspace: { role: 'team' },
  });

  expect(screen.getByText('Only owners can open this')).toBeOnTheScreen();
});
