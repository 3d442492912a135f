import {act, screen} from '@testing-library/react-native';
import {FakeBilling} from '../../../dev/fakes/FakeBilling';
import {FakeStorage} from '../../../dev/fakes/FakeStorage';
import {confirmAction} from '../../../src/components/sheets/prompts';
import {PlusCardAdSlot} from '../../../src/services/plus/PlusCardAdSlot';
import {AD_TIMEOUT_MS} from '../../../src/stores/Ads';
import {reopenOnThirdDay} from '../../../test/plus/support';
import {
  advanceTime,
  openUrl,
  pressButton,
  renderApp,
  startAppStore,
} from '../../../test/render_app';

const queryAd = () => screen.queryByText(/at most once a day/);

async function renderAppWithReleaseAdSlot() {
  const adSlot = new PlusCardAdSlot(new FakeBilling(new FakeStorage()));
  return renderApp(await startAppStore({adSlot}));
}

async function reopenWithAdDue(store) {
  await act(async () => reopenOnThirdDay(store));
  await advanceTime(AD_TIMEOUT_MS);
  return store;
}

async function showAd() {
  return reopenWithAdDue(await renderAppWithReleaseAdSlot());
}

it('shows the Plus card with the store’s price', async () => {
  await showAd();

  expect(screen.getByText(/Pay \$4\.99 once/)).toBeOnTheScreen();
});

it('dismisses the card', async () => {
  await showAd();

  await pressButton('Not now');

  expect(queryAd()).toBeNull();
});

it('opens Plus from the card', async () => {
  await showAd();

  await pressButton('See what’s in Plus');

  expect(screen.getByRole('button', {name: /^Buy/})).toBeOnTheScreen();
});

it('replaces the card with the editor that a link opens', async () => {
  const store = await showAd();

  await openUrl(store, 'squeaky://new-note');

  expect(queryAd()).toBeNull();
  expect(screen.getByLabelText('Note text')).toBeOnTheScreen();
});

it.each(['New note', 'Settings'])('shows no card over %s', async buttonName => {
  const store = await renderAppWithReleaseAdSlot();
  await pressButton(buttonName);

  await reopenWithAdDue(store);

  expect(queryAd()).toBeNull();
});

it('shows no card over a dialog', async () => {
  const store = await renderAppWithReleaseAdSlot();
  await act(async () => {
    confirmAction({title: 'Continue?', confirmLabel: 'Continue'});
  });

  await reopenWithAdDue(store);

  expect(queryAd()).toBeNull();
});
