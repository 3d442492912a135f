import {act, screen} from '@testing-library/react-native';
import {FakeCloudAccount} from '../../../dev/fakes/FakeCloudAccount';
import {CloudError} from '../../../src/sync/cloud/CloudError';
import {addNote, getAllTexts, startPhone} from '../../../test/cloud/devices';
import {renderDevice} from '../../../test/cloud/render_device';
import {pressButton} from '../../../test/render_app';

const ANDROID_SERVICES = {cloudProvider: 'drive'};

async function openSettings(
  serviceOverrides,
  account = new FakeCloudAccount(),
) {
  const store = await renderDevice(account, serviceOverrides);
  await pressButton('Settings');
  return {account, store, ...store.services};
}

it('shows the last sync time and no dot when everything is synced', async () => {
  await openSettings();

  expect(screen.getByText('Up to date')).toBeVisible();
  expect(screen.getByText(/^Last synced today at 12.00/)).toBeVisible();
  expect(screen.queryByTestId('not-synced-dot')).toBeNull();
});

it('shows the "Not synced" dot while offline', async () => {
  const {network} = await openSettings();

  await act(async () => network.setOnline(false));

  expect(screen.getByText('Not synced')).toBeVisible();
  expect(screen.getByTestId('not-synced-dot')).toBeVisible();
});

it('fetches another device’s change on "Sync now"', async () => {
  const {account, phone} = await startPhone();
  const {store} = await openSettings({}, account);
  addNote(phone, 'Tea');
  await phone.cloud.syncFiles();

  await pressButton('Sync now');

  expect(getAllTexts(store)).toEqual(['Milk', 'Tea']);
});

it.each([
  ['signed_out', /Sign in to iCloud/],
  ['storage_full', /iCloud storage is full/],
  ['rate_limited', /iCloud is busy/],
  ['unavailable', /couldn’t sync with iCloud/],
])('explains the error %s', async (code, expectedText) => {
  const {account} = await openSettings();
  jest.spyOn(account, 'listFiles').mockRejectedValue(new CloudError(code));

  await pressButton('Sync now');

  expect(screen.getByText(expectedText)).toBeVisible();
});

it.each([
  ['{"formatVersion": 2}', /Update Squeaky/],
  ['{"formatVersion": 1, "boa', /copy in iCloud is damaged/],
])('explains the file %s', async (contents, expectedText) => {
  const {account} = await openSettings();
  await account.writeFile('device-other.json', contents);

  await pressButton('Sync now');

  expect(screen.getByText(expectedText)).toBeVisible();
});

it.each([
  ['Combine boards', 1],
  ['Not now', 0],
])('after "%s", a new account has %i files', async (answer, expectedCount) => {
  const {cloudStorage} = await openSettings();
  cloudStorage.account = new FakeCloudAccount();
  await pressButton('Sync now');

  await pressButton('Sync with this account');
  await pressButton(answer);

  expect(await cloudStorage.listFiles()).toHaveLength(expectedCount);
});

it('says where private and shared boards are stored', async () => {
  await openSettings();

  expect(screen.getByText(/Private boards .* your own iCloud/)).toBeVisible();
  expect(
    screen.getByText(/Shared boards are stored on Squeaky’s server/),
  ).toBeVisible();
});

describe('on Android', () => {
  it('brings the boards once Google Drive is connected', async () => {
    const {account} = await startPhone();
    const {store} = await openSettings(ANDROID_SERVICES, account);

    await pressButton('Connect Google Drive');

    expect(screen.getByText('Up to date')).toBeVisible();
    expect(getAllTexts(store)).toEqual(['Milk']);
  });

  it('says why Google Drive could not be connected', async () => {
    const {cloudStorage} = await openSettings(ANDROID_SERVICES);
    jest
      .spyOn(cloudStorage, 'connectAccount')
      .mockRejectedValue(new CloudError('no_play_services'));

    await pressButton('Connect Google Drive');

    expect(screen.getByText(/needs Google Play services/)).toBeVisible();
  });

  it('offers to connect again after disconnecting', async () => {
    await openSettings(ANDROID_SERVICES);
    await pressButton('Connect Google Drive');

    await pressButton('Disconnect Google Drive');
    await pressButton('Disconnect');

    expect(
      screen.getByRole('button', {name: 'Connect Google Drive'}),
    ).toBeEnabled();
  });
});
