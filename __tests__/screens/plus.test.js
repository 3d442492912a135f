import {act, screen} from '@testing-library/react-native';
import {unavailableBilling} from '../../src/services/plus/unavailable_billing';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  startAppStore,
  typeText,
} from '../../test/render_app';

const BUY_TITLE = 'Buy for $4.99';

async function openPlus(store) {
  await renderApp(store);
  await pressButton('Settings');
  await pressButton(/Squeaky Plus/);
}

/** Opens Plus on a FakeBilling that has billingProperties. */
async function openPlusWithBilling(billingProperties) {
  const store = await startAppStore();
  Object.assign(store.services.billing, billingProperties);
  await openPlus(store);
  return store;
}

it('disables Buy while the price loads', async () => {
  await openPlusWithBilling({getPrice: () => new Promise(() => {})});

  expect(
    screen.getByRole('button', {name: 'Getting the price…'}),
  ).toBeDisabled();
});

it('disables Restore purchases during a purchase', async () => {
  await openPlusWithBilling({buy: () => new Promise(() => {})});

  await pressButton(BUY_TITLE);

  expect(
    screen.getByRole('button', {name: 'Restore purchases'}),
  ).toBeDisabled();
});

it('thanks the buyer instead of offering Buy again', async () => {
  await openPlus();

  await pressButton(BUY_TITLE);

  expect(screen.getByText('Plus is yours. Thank you!')).toBeOnTheScreen();
  expect(screen.queryByText(BUY_TITLE)).toBeNull();
});

it.each([
  ['cancelled', /You weren’t charged/],
  ['pending', /Waiting for approval/],
  ['offline', /Can’t reach the store/],
])('explains the purchase outcome %s', async (outcome, expected) => {
  const {plus} = await openPlusWithBilling({outcome});

  await pressButton(/^Buy/);

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
  expect(plus.isOwned).toBe(false);
});

it('unlocks Plus when a pending purchase is approved', async () => {
  const {services} = await openPlusWithBilling({outcome: 'pending'});
  await pressButton(BUY_TITLE);

  await act(() => services.billing.approvePurchase());
  await advanceTime();

  expect(screen.getByText('Plus is yours. Thank you!')).toBeOnTheScreen();
});

it('says so when there is nothing to restore', async () => {
  await openPlus();

  await pressButton('Restore purchases');

  expect(screen.getByRole('alert')).toHaveTextContent(/Nothing to restore/);
});

it('shows no earlier notice when it opens again', async () => {
  await openPlus();
  await pressButton('Restore purchases');

  await pressButton('Back');
  await pressButton(/Squeaky Plus/);

  expect(screen.queryByRole('alert')).toBeNull();
});

it('loads the price when the connection returns', async () => {
  const store = await startAppStore();
  store.services.network.setOnline(false);
  await openPlus(store);

  await act(async () => store.services.network.setOnline(true));

  expect(screen.getByRole('button', {name: BUY_TITLE})).toBeEnabled();
});

it('offers no purchase where the platform has no store', async () => {
  await openPlus(await startAppStore({billing: unavailableBilling}));

  expect(screen.getByRole('alert')).toHaveTextContent(/store isn’t available/);
  expect(screen.queryByRole('button', {name: /^Buy/})).toBeNull();
});

describe('a locked color in the editor', () => {
  async function chooseLockedColor() {
    const store = await renderApp();
    await pressButton('New note');
    typeText('Note text', 'Roses');
    await pressControl('radio', 'Pink, needs Plus');
    await advanceTime();
    return store;
  }

  it('keeps the text and the earlier color without a purchase', async () => {
    await chooseLockedColor();

    await pressButton('Back');

    expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Roses');
    expect(screen.getByRole('radio', {name: 'Black'})).toBeChecked();
  });

  it('is saved with the text after a purchase', async () => {
    const {boards} = await chooseLockedColor();

    await pressButton(BUY_TITLE);
    await pressButton('Save');

    expect(boards.currentBoard.notes).toMatchObject([
      {text: 'Roses', colorId: 'pink'},
    ]);
  });
});
