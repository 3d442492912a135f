import {FakeStorage} from '../../dev/fakes/FakeStorage';
import {unavailableBilling} from '../../src/services/plus/unavailable_billing';
import {reopenApp} from '../../test/plus/support';
import {restartStore, startStore, stopStore} from '../../test/stores';

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function startStoreWithPlus() {
  const store = await startStore();
  await store.plus.buyPlus();
  return store;
}

it('records a purchase', async () => {
  const {plus} = await startStoreWithPlus();

  expect(plus.entitlement).toEqual({
    plusOwned: true,
    verifiedAt: new Date().toISOString(),
    source: 'purchase',
  });
});

it('keeps Plus after a restart with the store unreachable', async () => {
  const store = await startStoreWithPlus();
  store.services.network.setOnline(false);

  const {plus} = await restartStore(store);
  await flushPromises();

  expect(plus.isOwned).toBe(true);
});

it('keeps Plus when a restore cannot reach the store', async () => {
  const {plus, services} = await startStoreWithPlus();
  services.network.setOnline(false);

  await plus.restorePurchases();

  expect(plus.isOwned).toBe(true);
});

it('removes Plus after a refund', async () => {
  const {plus, services} = await startStoreWithPlus();

  await services.billing.refundPurchase();
  await flushPromises();

  expect(plus.isOwned).toBe(false);
});

it('removes Plus at launch after a refund while the app was closed', async () => {
  const services = await stopStore(await startStoreWithPlus());
  await services.billing.refundPurchase();

  const {plus} = await startStore(services);
  await flushPromises();

  expect(plus.isOwned).toBe(false);
});

it('ignores an ownership check that started before the purchase', async () => {
  const store = await startStore();
  let resolveCheck;
  jest.spyOn(store.services.billing, 'checkOwnership').mockReturnValueOnce(
    new Promise(resolve => {
      resolveCheck = resolve;
    }),
  );
  reopenApp(store);
  await store.plus.buyPlus();

  resolveCheck({plusOwned: false, verifiedAt: new Date().toISOString()});
  await flushPromises();

  expect(store.plus.isOwned).toBe(true);
});

it('sends one request for two quick purchases', async () => {
  const {plus, services} = await startStore();
  const buy = jest.spyOn(services.billing, 'buy');

  await Promise.all([plus.buyPlus(), plus.buyPlus()]);

  expect(buy).toHaveBeenCalledTimes(1);
});

it('shows no notice for a cancelled restore', async () => {
  const {plus, services} = await startStore();
  jest
    .spyOn(services.billing, 'restore')
    .mockRejectedValue({code: 'cancelled'});

  await plus.restorePurchases();

  expect(plus.notice).toBeNull();
});

it.each(['buyPlus', 'restorePurchases'])(
  'does not grant Plus through %s without a store',
  async actionName => {
    const {plus} = await startStore({billing: unavailableBilling});

    await plus[actionName]();

    expect(plus.isOwned).toBe(false);
  },
);

it.each(['{"plusOwned": "yes"}', '{"plusOw', '7'])(
  'does not grant Plus for the corrupt entitlement %s',
  async text => {
    const storage = new FakeStorage(new Map([['entitlement', text]]));

    const {plus} = await startStore({storage, billing: unavailableBilling});

    expect(plus.isOwned).toBe(false);
  },
);
