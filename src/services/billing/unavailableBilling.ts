import type { Billing } from './Billing';

/** The release `Billing` while no store is connected. It has no plans and never grants Plus. */
export const unavailableBilling: Billing = {
  getPlans: async () => [],
  purchase: async planId => {
    throw new Error(`Cannot purchase plan ${planId}: no store is connected`);
  },
  restore: async () => ({ plusActive: false, expiresAt: null }),
  onChange: () => () => {},
};
