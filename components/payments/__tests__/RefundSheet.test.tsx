import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '@/jest/renderScreen';
import type { PaymentResponse, RefundResponse } from '@/services/api/generated';

import { getPaymentState } from '../paymentState';
import { RefundSheet } from '../RefundSheet';

const CREATED_AT = '2027-01-11T14:00:00Z';
const PAYMENT: PaymentResponse = {
  id: 'payment-1',
  workspaceId: 'workspace-1',
  contactId: null,
  purpose: 'checkout',
  description: 'Pricing workshop',
  amountMinor: 12_000,
  refundedMinor: 0,
  refundableMinor: 12_000,
  currency: 'USD',
  status: 'succeeded',
  isPaidElsewhere: false,
  couponCode: null,
  discountMinor: 0,
  providerRef: 'ref-1',
  createdAt: CREATED_AT,
  succeededAt: CREATED_AT,
  refunds: [],
};
const FAILED_REFUND: RefundResponse = {
  id: 'refund-1',
  amountMinor: 12_000,
  status: 'failed',
  createdAt: CREATED_AT,
  succeededAt: null,
};

async function submitPartialRefund(amount: string) {
  const { server } = await renderScreen(
    <RefundSheet isOpen onClose={jest.fn()} payment={PAYMENT} />,
    {
      mockApi: (mock) => mock.onPost().reply(201, {}),
    },
  );
  await userEvent.press(await screen.findByRole('radio', { name: 'Part of it' }));
  await userEvent.paste(screen.getByLabelText('Amount to refund'), amount);
  await userEvent.press(screen.getByRole('button', { name: /^Refund/ }));
  return server;
}

it('sends a partial amount in minor units', async () => {
  const server = await submitPartialRefund('19,99');

  await screen.findByText('Refund started');
  expect(JSON.parse(server.history.post[0]?.data)).toMatchObject({ amountMinor: 1999 });
});

it('refuses more than the refundable amount', async () => {
  await submitPartialRefund('120.01');

  expect(await screen.findByText('Enter an amount up to $120.')).toBeOnTheScreen();
});

it('flags a failed refund that can be retried', () => {
  expect(getPaymentState({ ...PAYMENT, refunds: [FAILED_REFUND] })).toBe('refundFailed');
});

it('does not flag a failed refund that no longer fits the payment', () => {
  const payment = {
    ...PAYMENT,
    refundedMinor: 4000,
    refundableMinor: 8000,
    refunds: [FAILED_REFUND],
  };

  expect(getPaymentState(payment)).toBe('partlyRefunded');
});
