import { floorToPercent } from './percent';

export const PLAN_IDS = {
  yearly: 'stepwell.premium.yearly',
  monthly: 'stepwell.premium.monthly',
} as const;

export type PlanPeriod = keyof typeof PLAN_IDS;

/** In display order. */
export const PLAN_PERIODS: readonly PlanPeriod[] = ['yearly', 'monthly'];

const MONTHS_PER_PERIOD: Record<PlanPeriod, number> = { yearly: 12, monthly: 1 };

export interface Plan {
  id: string;
  period: PlanPeriod;
  price: number;
  currencyCode: string;
  /** `price` as the store formats it. */
  displayPrice: string;
}

export function getPlanPeriod(planId: string | null): PlanPeriod | undefined {
  return PLAN_PERIODS.find((period) => PLAN_IDS[period] === planId);
}

export function getPricePerMonth(plan: Plan): number {
  return plan.price / MONTHS_PER_PERIOD[plan.period];
}

/** Returns what `plan` saves against the monthly plan in `plans`, rounded down so that it is never overstated. */
export function getSavingPercent(plan: Plan, plans: readonly Plan[]): number {
  const monthlyPrice = plans.find(({ period }) => period === 'monthly')?.price;
  if (!monthlyPrice) return 0;
  const saving = 1 - getPricePerMonth(plan) / monthlyPrice;
  return Math.max(0, floorToPercent(saving));
}
