import { buildEntitlement } from '@test/premium';

import { grantsPremium } from './entitlement';

const expiresAt = '2028-03-04T12:00:00Z';

test('grants Premium until 3 days after the expiry', () => {
  const entitlement = buildEntitlement({ expiresAt });

  expect(grantsPremium(entitlement, new Date('2028-03-07T11:59:59Z'))).toBe(true);
  expect(grantsPremium(entitlement, new Date('2028-03-07T12:00:00Z'))).toBe(false);
});

test('grants nothing once the server has ended the entitlement', () => {
  const entitlement = buildEntitlement({ premium: false, status: 'refunded', expiresAt });

  expect(grantsPremium(entitlement, new Date('2028-01-01T00:00:00Z'))).toBe(false);
});
