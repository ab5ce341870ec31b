import { addMonths } from 'date-fns/addMonths';

import type { Billing, Plan, Subscription } from '@/services/device/billing';

const PLANS: Plan[] = [
  {
    id: 'yearly',
    name: 'Yearly',
    priceText: '$490',
    period: 'year',
    description: 'Two months free',
  },
  {
    id: 'monthly',
    name: 'Monthly',
    priceText: '$49',
    period: 'month',
    description: 'Cancel any time',
  },
];

export class FakeBilling implements Billing {
  /** The result of the next purchases. 'fail' also fails restores and the list of plans. */
  outcome: 'succeed' | 'fail' | 'cancel' = 'succeed';
  /** The purchase in the store account, which a restore finds. */
  storeSubscription: Subscription | null = null;
  private activeSubscription: Subscription | null = null;

  async getPlans(): Promise<Plan[]> {
    this.throwIfFailing();
    return PLANS;
  }

  async purchase(planId: string): Promise<'purchased' | 'cancelled'> {
    this.throwIfFailing();
    if (this.outcome === 'cancel') return 'cancelled';
    const renewsAt = addMonths(new Date(), planId === 'yearly' ? 12 : 1).toISOString();
    this.storeSubscription = { planId, renewsAt };
    this.activeSubscription = this.storeSubscription;
    return 'purchased';
  }

  async restore(): Promise<Subscription | null> {
    this.throwIfFailing();
    this.activeSubscription = this.storeSubscription;
    return this.activeSubscription;
  }

  async status(): Promise<Subscription | null> {
    return this.activeSubscription;
  }

  private throwIfFailing(): void {
    if (this.outcome === 'fail') throw new Error('FakeBilling has outcome=fail');
  }
}
