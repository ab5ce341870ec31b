export interface Plan {
  id: string;
  name: string;
  /** The price in the buyer's currency, as the store formats it. */
  priceText: string;
  period: 'month' | 'year';
  description: string;
}

export interface Subscription {
  planId: string;
  renewsAt: string;
}

/** Larkline's own subscription. Each method rejects when the store fails. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<'purchased' | 'cancelled'>;
  /** Resolves to null when the store account has no purchase. */
  restore(): Promise<Subscription | null>;
  status(): Promise<Subscription | null>;
}
