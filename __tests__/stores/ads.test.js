import {FakeAppState} from '../../dev/fakes/FakeAppState';
import {FakeStorage} from '../../dev/fakes/FakeStorage';
import {AD_DELAY_MS, AD_TIMEOUT_MS} from '../../src/stores/Ads';
import {DAY_MS} from '../../src/utils/time';
import {
  countShownAds,
  HOUR_MS,
  reopenApp,
  reopenOnThirdDay,
} from '../../test/plus/support';
import {addNotes, restartStore, startStore} from '../../test/stores';

/** Returns a store whose app has just opened on its third day, at noon. */
async function startStoreWithAdDue() {
  const store = await startStore();
  store.ads.setHost({canShowAd: () => true});
  reopenOnThirdDay(store);
  return store;
}

async function startStoreAfterAd() {
  const store = await startStoreWithAdDue();
  await countShownAds(store);
  return store;
}

describe('the usage record', () => {
  it.each([
    ['later on the same day', 11 * HOUR_MS, 1],
    ['just after local midnight', 12 * HOUR_MS, 2],
    ['a week later', 7 * DAY_MS, 2],
  ])('counts calendar days for an open %s', async (_, elapsedMs, expected) => {
    const store = await startStore();

    reopenApp(store, elapsedMs);

    expect(store.ads.usage.openDays).toBe(expected);
  });

  it('counts no day twice when the clock is set back and forward', async () => {
    const store = await startStore();

    reopenApp(store, -DAY_MS);
    reopenApp(store, DAY_MS);

    expect(store.ads.usage.openDays).toBe(1);
  });

  it('does not count a background launch', async () => {
    const appState = new FakeAppState();
    appState.setForeground(false);

    const store = await startStore({appState});

    expect(store.ads.usage.openDays).toBe(0);
  });

  it('survives a restart', async () => {
    const store = await startStoreAfterAd();
    const {usage} = store.ads;

    const restartedStore = await restartStore(store);

    expect(restartedStore.ads.usage).toEqual(usage);
  });

  it.each(['{"openDays": "many"}', '{"openD'])(
    'starts again from the corrupt value %s',
    async text => {
      const storage = new FakeStorage(new Map([['usage', text]]));

      const store = await startStore({storage});

      expect(store.ads.usage.openDays).toBe(1);
    },
  );
});

describe('eligibility', () => {
  it('requests no ad on the second day', async () => {
    const store = await startStore();

    reopenApp(store, DAY_MS);
    await jest.advanceTimersByTimeAsync(AD_TIMEOUT_MS);

    expect(store.services.adSlot.requests).toEqual([]);
  });

  it('shows an ad on the third day', async () => {
    const store = await startStoreWithAdDue();

    expect(await countShownAds(store)).toBe(1);
  });

  it('shows an ad after a cold start', async () => {
    const store = await restartStore(await startStoreWithAdDue());
    store.ads.setHost({canShowAd: () => true});

    expect(await countShownAds(store)).toBe(1);
  });

  it.each([
    ['no second ad after 23 hours', 23 * HOUR_MS, 1],
    ['a second ad after 24 hours', DAY_MS, 2],
    ['no second ad when the clock is set back', -3 * DAY_MS, 1],
  ])('shows %s', async (_, elapsedMs, expected) => {
    const store = await startStoreAfterAd();

    reopenApp(store, elapsedMs);

    expect(await countShownAds(store)).toBe(expected);
  });

  it('shows no ad once Plus is owned', async () => {
    const store = await startStoreWithAdDue();

    await store.services.billing.approvePurchase();

    expect(await countShownAds(store)).toBe(0);
  });
});

describe('the request', () => {
  it('is non-personalized and carries nothing else', async () => {
    const store = await startStoreAfterAd();

    expect(store.services.adSlot.requests).toEqual([{isPersonalized: false}]);
  });

  it.each([
    {loadResult: 'failed'},
    {loadResult: 'none'},
    {showResult: 'failed'},
    {showResult: 'none'},
    {loadDurationMs: AD_TIMEOUT_MS},
  ])('shows and records nothing with %j', async behavior => {
    const store = await startStoreWithAdDue();

    Object.assign(store.services.adSlot, behavior);

    expect(await countShownAds(store)).toBe(0);
    expect(store.ads.usage.lastAdShownAt).toBeNull();
  });

  it('shows one ad when the app reopens during a load', async () => {
    const store = await startStoreWithAdDue();
    await jest.advanceTimersByTimeAsync(AD_DELAY_MS);

    reopenApp(store);

    expect(await countShownAds(store)).toBe(1);
  });
});

describe('an ad that is due', () => {
  it('is dropped for a link that arrives 2 s after the open', async () => {
    const store = await startStoreWithAdDue();
    await jest.advanceTimersByTimeAsync(2000);

    store.links.openUrl('squeaky://board');

    expect(await countShownAds(store)).toBe(0);
  });

  it('follows the next open after one by a link', async () => {
    const store = await startStoreWithAdDue();
    store.links.openUrl('squeaky://board');

    reopenApp(store);

    expect(await countShownAds(store)).toBe(1);
  });

  it('is dropped if the editor opens during its load, however briefly', async () => {
    const store = await startStoreWithAdDue();
    await jest.advanceTimersByTimeAsync(AD_DELAY_MS);

    store.editor.openNewNote();
    store.editor.closeEditor();

    expect(await countShownAds(store)).toBe(0);
  });

  it('does not cover the undo of a wipe', async () => {
    const store = await startStoreWithAdDue();
    addNotes(store.boards.currentBoard, {crossedNotes: ['Rice']});

    store.eraser.wipeBoard(store.boards.currentBoard);

    expect(await countShownAds(store)).toBe(0);
  });

  it('is dropped if the app leaves the foreground', async () => {
    const store = await startStoreWithAdDue();

    store.services.appState.setForeground(false);

    expect(await countShownAds(store)).toBe(0);
  });

  it('is dropped on returning from a cancelled purchase', async () => {
    const store = await startStoreWithAdDue();
    store.services.billing.outcome = 'cancelled';

    const purchase = store.plus.buyPlus();
    reopenApp(store);
    await purchase;

    expect(await countShownAds(store)).toBe(0);
  });

  it('is dropped if no screen is mounted', async () => {
    const store = await startStoreWithAdDue();

    store.ads.setHost(null);

    expect(await countShownAds(store)).toBe(0);
  });
});
