import { createBilling } from './billing';
import { getStoreBillingModule } from '../../modules/store-billing';

jest.mock('../../modules/store-billing');

const YEARLY_ID = 'stepwell.premium.yearly';
const ACCOUNT_ID = '0b9f6c1e-52aa-4d0c-9f3b-7a1de2c4b8f0';
const NATIVE_TRANSACTION = { id: '2000001', jws: 'signed', appAccountToken: ACCOUNT_ID.toUpperCase() };
const TRANSACTION = { id: '2000001', receipt: 'signed', accountId: ACCOUNT_ID };

function createMockedBilling(nativeModule) {
  getStoreBillingModule.mockReturnValue(nativeModule);
  return createBilling();
}

const getLatestTransaction = async (productId) => (productId === YEARLY_ID ? NATIVE_TRANSACTION : null);

const rejectWithCode = (code) => () => Promise.reject(Object.assign(new Error(code), { code }));

test('reports that the store is unavailable where the module is absent', async () => {
  const billing = createMockedBilling(null);

  expect(await billing.getPlans()).toEqual([]);
  expect(await billing.purchase(YEARLY_ID, ACCOUNT_ID)).toEqual({ status: 'unavailable' });
  expect(await billing.restore()).toEqual({ status: 'unavailable' });
});

test('lists the yearly plan first', async () => {
  const monthly = { id: 'stepwell.premium.monthly', price: 3, currencyCode: 'EUR', displayPrice: '3 €' };
  const yearly = { id: YEARLY_ID, price: 20, currencyCode: 'EUR', displayPrice: '20 €' };
  const billing = createMockedBilling({ getProducts: async () => [monthly, yearly] });

  expect(await billing.getPlans()).toEqual([
    { ...yearly, period: 'yearly' },
    { ...monthly, period: 'monthly' },
  ]);
});

test('has no plans when the product request fails', async () => {
  expect(await createMockedBilling({ getProducts: rejectWithCode('ERR_STORE') }).getPlans()).toEqual([]);
});

test('purchases with the account id as the account token', async () => {
  const purchaseProduct = jest.fn(async () => ({ status: 'success', transaction: NATIVE_TRANSACTION }));

  const result = await createMockedBilling({ purchaseProduct }).purchase(YEARLY_ID, ACCOUNT_ID);

  expect(purchaseProduct).toHaveBeenCalledWith(YEARLY_ID, ACCOUNT_ID);
  expect(result).toEqual({ status: 'purchased', transaction: TRANSACTION });
});

test.each([
  ['ERR_USER_CANCELLED', 'cancelled'],
  ['ERR_PURCHASE_NOT_ALLOWED', 'declined'],
  ['ERR_STORE', 'failed'],
])('reports the purchase error %s as %s', async (code, status) => {
  const billing = createMockedBilling({ purchaseProduct: rejectWithCode(code) });

  expect(await billing.purchase(YEARLY_ID, ACCOUNT_ID)).toEqual({ status });
});

test('restores the latest transaction of each purchased plan', async () => {
  const billing = createMockedBilling({ syncTransactions: async () => {}, getLatestTransaction });

  expect(await billing.restore()).toEqual({ status: 'restored', transactions: [TRANSACTION] });
});

test('reads the latest transactions without the sync that asks the user to sign in', async () => {
  const syncTransactions = jest.fn();
  const billing = createMockedBilling({ syncTransactions, getLatestTransaction });

  expect(await billing.getLatestTransactions()).toEqual([TRANSACTION]);
  expect(syncTransactions).not.toHaveBeenCalled();
});

test('delivers the unfinished transactions to a new subscriber', async () => {
  const unfinishedTransactions = Promise.resolve([NATIVE_TRANSACTION]);
  const billing = createMockedBilling({
    addListener: jest.fn(),
    getUnfinishedTransactions: () => unfinishedTransactions,
  });
  const listener = jest.fn();

  billing.subscribe(listener);
  await unfinishedTransactions;

  expect(listener.mock.calls).toEqual([[TRANSACTION]]);
});

test('delivers a transaction from outside the app without an account id', () => {
  const addListener = jest.fn();
  const listener = jest.fn();
  createMockedBilling({ addListener, getUnfinishedTransactions: async () => [] }).subscribe(listener);

  const [, emitTransaction] = addListener.mock.lastCall;
  emitTransaction({ id: '2000002', jws: 'offer-code' });

  expect(listener.mock.calls).toEqual([[{ id: '2000002', receipt: 'offer-code', accountId: null }]]);
});
