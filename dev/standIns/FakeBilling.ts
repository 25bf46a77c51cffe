import dayjs from 'dayjs';
import type {
  Billing,
  Entitlement,
  Plan,
} from '../../src/services/billing/Billing';
import type { Clock } from '../../src/services/clock/Clock';
import type { KeyValueStorage } from '../../src/services/storage/KeyValueStorage';

const STORAGE_KEY = 'fakeBillingEntitlement';
const SLOW_RESPONSE_MS = 20_000;
const NO_ENTITLEMENT: Entitlement = { plusActive: false, expiresAt: null };

export const BILLING_MODES = ['succeed', 'cancel', 'fail', 'slow'] as const;

/** The subscription is kept in `storage`, as a store keeps it across launches. */
export class FakeBilling implements Billing {
  mode: (typeof BILLING_MODES)[number] = 'succeed';

  private readonly listeners = new Set<(entitlement: Entitlement) => void>();

  constructor(
    private readonly clock: Clock,
    private readonly storage: KeyValueStorage,
  ) {}

  async getPlans(): Promise<Plan[]> {
    await this.simulateRequest();
    const trial = {
      trialEligible: (await this.readEntitlement()) === null,
      trialDayCount: 7,
    };
    return [
      {
        id: 'plus.yearly',
        period: 'yearly',
        formattedPrice: '¥3,600',
        formattedMonthlyPrice: '¥300',
        ...trial,
      },
      {
        id: 'plus.monthly',
        period: 'monthly',
        formattedPrice: '¥400',
        ...trial,
      },
    ];
  }

  async purchase(planId: string): Promise<Entitlement> {
    await this.simulateRequest();
    return this.mode === 'cancel'
      ? NO_ENTITLEMENT
      : this.grantPlus(planId === 'plus.yearly' ? 'year' : 'month');
  }

  async restore(): Promise<Entitlement> {
    await this.simulateRequest();
    const entitlement = await this.readEntitlement();
    return entitlement?.expiresAt &&
      entitlement.expiresAt > this.clock.getTimestamp()
      ? entitlement
      : NO_ENTITLEMENT;
  }

  onChange(listener: (entitlement: Entitlement) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  grantPlus(period: 'month' | 'year' = 'year'): Promise<Entitlement> {
    const expiresAt = dayjs(this.clock.getTimestamp()).add(1, period).valueOf();
    return this.publishEntitlement({ plusActive: true, expiresAt });
  }

  lapsePlus(): Promise<Entitlement> {
    return this.publishEntitlement(NO_ENTITLEMENT);
  }

  private async simulateRequest(): Promise<void> {
    if (this.mode === 'fail') {
      throw new Error('Simulated store failure');
    }
    if (this.mode === 'slow') {
      await new Promise<void>(resolve => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
  }

  private async readEntitlement(): Promise<Entitlement | null> {
    return JSON.parse((await this.storage.getItem(STORAGE_KEY)) ?? 'null');
  }

  private async publishEntitlement(
    entitlement: Entitlement,
  ): Promise<Entitlement> {
    await this.storage.setItem(STORAGE_KEY, JSON.stringify(entitlement));
    this.listeners.forEach(listener => listener(entitlement));
    return entitlement;
  }
}
