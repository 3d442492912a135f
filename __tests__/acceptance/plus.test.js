import {act, screen} from '@testing-library/react-native';
import {FakeStorage} from '../../dev/fakes/FakeStorage';
import {
  countShownAds,
  HOUR_MS,
  reopenApp,
  reopenOnThirdDay,
} from '../../test/plus/support';
import {
  pressButton,
  pressControl,
  renderApp,
  startAppStore,
} from '../../test/render_app';

/** Buys Plus on one device, restores it on a second, and returns the second. */
async function restoreOnSecondDevice() {
  const storeAccount = new FakeStorage();
  const firstDevice = await startAppStore({storeAccount});
  await firstDevice.plus.buyPlus();

  const secondDevice = await renderApp(await startAppStore({storeAccount}));
  await pressButton('Settings');
  await pressButton(/Squeaky Plus/);
  await pressButton('Restore purchases');
  await pressButton('Done');
  await pressButton('Back');
  return secondDevice;
}

it('acceptance 6: a free user previews a Plus theme, and applying opens Plus', async () => {
  const {boards} = await renderApp();
  await pressButton('Appearance');

  await pressControl('radio', 'Gilded, needs Plus');
  expect(screen.getByLabelText(/^Preview: Gilded theme/)).toBeOnTheScreen();

  await pressButton('Apply with Plus');
  expect(screen.getByRole('heading', {name: 'Squeaky Plus'})).toBeOnTheScreen();
  expect(boards.currentBoard.themeId).toBe('classic');
});

it('acceptance 7: a restore on a second device unlocks Plus items', async () => {
  const {boards} = await restoreOnSecondDevice();

  await pressButton('Appearance');
  await pressControl('radio', 'Gilded');
  await pressButton('Apply');

  expect(boards.currentBoard.themeId).toBe('gilded');
});

it('acceptance 7: a restore on a second device removes ads', async () => {
  const store = await restoreOnSecondDevice();

  await act(async () => reopenOnThirdDay(store));

  expect(await act(() => countShownAds(store))).toBe(0);
});

it.each([
  ['no ad appears', 10, 0],
  ['an ad appears', 25, 1],
])(
  'acceptance 11: with 5 open days, %s %i h after the last',
  async (_, hourCount, expected) => {
    const store = await renderApp();
    store.ads.updateUsage({
      openDays: 5,
      lastAdShownAt: Date.now() - hourCount * HOUR_MS,
    });

    await act(async () => reopenApp(store));

    expect(await act(() => countShownAds(store))).toBe(expected);
  },
);
