export type Billing = object;

export function createBilling(): Billing {
  return {};
}
