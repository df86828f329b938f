import { getSavingPercent } from './plans';

test.each([
  [19.99, 2.99, 44],
  [96, 10, 20],
  [3000, 450, 44],
  [40, 2.99, 0],
])('a year for %d against a month for %d saves %i percent', (yearlyPrice, monthlyPrice, expectedPercent) => {
  const plans = [
    { period: 'yearly', price: yearlyPrice },
    { period: 'monthly', price: monthlyPrice },
  ];

  expect(getSavingPercent(plans[0], plans)).toBe(expectedPercent);
});

test('returns 0 without a monthly plan', () => {
  const plan = { period: 'yearly', price: 19.99 };

  expect(getSavingPercent(plan, [plan])).toBe(0);
});
