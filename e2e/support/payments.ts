import type { Account } from './api';

export async function connectPayments({ api }: Account) {
  await api.put('/payment-account', { accountId: 'pro_northlight' });
}
