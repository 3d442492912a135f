import {createRootStore} from '../../../src/stores/Root';
import {CloudError} from '../../../src/sync/cloud/CloudError';
import {
  FIRST_RETRY_DELAY_MS,
  getRetryDelay,
  POLL_INTERVAL_MS,
  UPLOAD_DELAY_MS,
} from '../../../src/sync/cloud/schedule';
import {
  addNote,
  CREDENTIAL,
  flushPromises,
  getAllTexts,
  readDeviceFile,
  recordRequests,
  restartDevice,
  startPhone,
  startPhoneAndTablet,
} from '../../../test/cloud/devices';
import {createTexts, stopStore, trackStore} from '../../../test/stores';

describe('another device’s change arrives', () => {
  async function startOutdatedTablet() {
    const {phone, tablet} = await startPhoneAndTablet();
    addNote(phone, 'Tea');
    await phone.cloud.syncFiles();
    return tablet;
  }

  it('at launch', async () => {
    const tablet = await restartDevice(await startOutdatedTablet());

    expect(getAllTexts(tablet)).toContain('Tea');
  });

  it('on returning to the foreground', async () => {
    const tablet = await startOutdatedTablet();

    tablet.services.appState.setForeground(false);
    tablet.services.appState.setForeground(true);
    await flushPromises();

    expect(getAllTexts(tablet)).toContain('Tea');
  });

  it('on reconnecting', async () => {
    const tablet = await startOutdatedTablet();

    tablet.services.network.setOnline(false);
    tablet.services.network.setOnline(true);
    await flushPromises();

    expect(getAllTexts(tablet)).toContain('Tea');
  });

  it('while the app stays open', async () => {
    const tablet = await startOutdatedTablet();

    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

    expect(getAllTexts(tablet)).toContain('Tea');
  });

  it('in the widget, by the end of a background refresh', async () => {
    const tablet = await startOutdatedTablet();
    tablet.services.appState.setForeground(false);

    await tablet.refreshInBackground();

    expect(await tablet.services.widgetFiles.readSnapshot()).toContain('Tea');
  });
});

describe('a change is uploaded', () => {
  it.each([
    ['a note', 'Tea', store => addNote(store, 'Tea')],
    ['a board', 'Work', store => store.boards.createBoard('Work')],
    [
      'the settings',
      'Robin',
      store => store.settings.editSettings({displayName: 'Robin'}),
    ],
    [
      'the credentials',
      CREDENTIAL.token,
      store => store.credentials.mergeCredentials([CREDENTIAL]),
    ],
  ])('shortly after it is made to %s', async (_, expectedText, makeChange) => {
    const {account, phone} = await startPhone();

    await makeChange(phone);
    await jest.advanceTimersByTimeAsync(UPLOAD_DELAY_MS);

    expect(await readDeviceFile(account, phone)).toContain(expectedText);
  });

  it('at once when the app leaves the foreground', async () => {
    const {account, phone} = await startPhone();
    addNote(phone, 'Tea');

    phone.services.appState.setForeground(false);
    await flushPromises();

    expect(await readDeviceFile(account, phone)).toContain('Tea');
  });

  it('at once when it is made in the background', async () => {
    const {account, phone} = await startPhone();
    phone.services.appState.setForeground(false);

    addNote(phone, 'Tea');
    await flushPromises();

    expect(await readDeviceFile(account, phone)).toContain('Tea');
  });

  it('at the next launch when the app ended first', async () => {
    const {account, phone} = await startPhone();
    addNote(phone, 'Tea');

    const restartedPhone = await restartDevice(phone);

    expect(await readDeviceFile(account, restartedPhone)).toContain('Tea');
  });

  it('after the upload during which it was made', async () => {
    const {account, phone} = await startPhone();
    jest
      .spyOn(phone.services.cloudStorage, 'writeFile')
      .mockImplementationOnce((name, contents) => {
        addNote(phone, 'Tea');
        return account.writeFile(name, contents);
      });

    addNote(phone, 'Rice');
    await jest.advanceTimersByTimeAsync(2 * UPLOAD_DELAY_MS);

    expect(await readDeviceFile(account, phone)).toContain('Tea');
  });
});

it('makes one upload for 100 rapid edits', async () => {
  const {account, phone} = await startPhone();
  const requests = recordRequests(account);

  for (const text of createTexts(100)) {
    addNote(phone, text);
    await jest.advanceTimersByTimeAsync(200);
  }
  await jest.advanceTimersByTimeAsync(UPLOAD_DELAY_MS);

  expect(requests).toEqual(['listFiles', 'writeFile']);
});

it('makes one list request at a launch with nothing new', async () => {
  const {account, phone} = await startPhoneAndTablet();
  const requests = recordRequests(account);

  await restartDevice(phone);

  expect(requests).toEqual(['listFiles']);
});

it('exchanges no files between two idle devices', async () => {
  const {account, phone, tablet} = await startPhoneAndTablet();
  addNote(phone, 'Rice');
  addNote(tablet, 'Tea');
  await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);
  const requests = recordRequests(account);

  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(requests).toEqual(['listFiles', 'listFiles']);
});

it('stops polling in the background', async () => {
  const {account, phone} = await startPhone();
  phone.services.appState.setForeground(false);
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  const requests = recordRequests(account);

  await jest.advanceTimersByTimeAsync(10 * POLL_INTERVAL_MS);

  expect(requests).toEqual([]);
});

it('makes no request before the tombstones are loaded', async () => {
  const {account, phone} = await startPhone();
  const store = trackStore(createRootStore(await stopStore(phone)));
  await store.loadData();
  const requests = recordRequests(account);

  await store.cloud.syncFiles();

  expect(requests).toEqual([]);
});

it('doubles the retry delay up to five minutes', () => {
  const delays = [1, 2, 3, 7, 5000].map(getRetryDelay);

  expect(delays).toEqual([5000, 10000, 20000, 300000, 300000]);
});

it('does not shorten the delay after a rate limit when a note changes', async () => {
  const {account, phone} = await startPhone();
  jest
    .spyOn(account, 'listFiles')
    .mockRejectedValueOnce(new CloudError('rate_limited'));
  await phone.cloud.syncFiles();
  const requests = recordRequests(account);

  addNote(phone, 'Tea');
  await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS - 1);

  expect(requests).toEqual([]);
});
