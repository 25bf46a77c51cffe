import type { Timestamp } from '../../domain/dates/localDate';

export interface Plan {
  id: string;
  period: 'monthly' | 'yearly';
  /** Localized by the store, such as "¥400". */
  formattedPrice: string;
  /** Set on the yearly plan. */
  formattedMonthlyPrice?: string;
  trialEligible: boolean;
  trialDayCount: number;
}

export interface Entitlement {
  plusActive: boolean;
  expiresAt: Timestamp | null;
}

export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** Resolves with `plusActive: false` when the user cancels. Rejects when the store refuses. */
  purchase(planId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  /** Reports renewals and lapses. Returns a function that unsubscribes. */
  onChange(listener: (entitlement: Entitlement) => void): () => void;
}
