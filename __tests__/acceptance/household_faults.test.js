import {RETRY_DELAY_MS} from '../../src/utils/SerialTask';
import {restartDevice} from '../../test/cloud/devices';
import {
  addLatency,
  addNote,
  endMembership,
  getTexts,
  inviteMember,
  startHousehold,
  waitForSync,
} from '../../test/household/devices';
import {runSync, startOtherDevice} from '../../test/sharing/devices';
import {getBoardNames, startStore, stopStore} from '../../test/stores';
import {readWidgetRow} from '../widgets/support';

let phone, maya;

beforeEach(async () => {
  ({phone, maya} = await startHousehold());
  await inviteMember(phone, maya);
});

describe('an app that is killed between a write and its removals', () => {
  async function runWithoutRemovals(store, runAction) {
    const removeMany = jest
      .spyOn(store.services.storage, 'removeMany')
      .mockResolvedValue();
    await runAction();
    await runSync();
    removeMany.mockRestore();
    return restartDevice(store);
  }

  it('gives the other devices no extra "My board"', async () => {
    const {cloudAccount, server} = phone.services;
    const store = await startStore({
      cloudAccount,
      cloudProvider: 'drive',
      server,
    });

    await runWithoutRemovals(store, store.cloud.connectAccount);
    await waitForSync();

    expect(getBoardNames(phone)).toEqual(['Groceries', 'Chores']);
  });

  it('keeps no note of a board that the member left', async () => {
    maya = await runWithoutRemovals(maya, () => endMembership(maya));

    expect(maya.records.notes.getAllNotes()).toEqual([]);
  });
});

it('starts to sync after reading the tombstones has failed once', async () => {
  const services = await stopStore(maya);
  addNote(phone, 'Tea');
  const keys = await services.storage.getAllKeys();
  jest
    .spyOn(services.storage, 'getAllKeys')
    .mockResolvedValueOnce(keys)
    .mockRejectedValueOnce(new Error('EIO'));

  maya = await startStore(services);
  await runSync(RETRY_DELAY_MS);

  expect(getTexts(maya)).toContain('Tea');
});

it('downloads a board that the cloud brings before a background refresh ends', async () => {
  const mayaTablet = await startOtherDevice(maya);
  mayaTablet.services.appState.setForeground(false);
  await inviteMember(phone, maya, 'Chores');
  await maya.cloud.syncFiles();
  addLatency(mayaTablet, 1000);

  const row = mayaTablet
    .refreshInBackground()
    .then(() => readWidgetRow(mayaTablet.services, 'Vacuum'));
  await waitForSync();

  expect(await row).toBeDefined();
});

it('retries nothing in the background while everything fails', async () => {
  const {api, appState, cloudStorage, connection, sockets, widgetFiles} =
    maya.services;
  const failCalls = (service, methodName) =>
    jest.spyOn(service, methodName).mockRejectedValue(new Error('EIO'));
  const spies = [
    failCalls(api, 'sendRequest'),
    failCalls(cloudStorage, 'listFiles'),
    failCalls(widgetFiles, 'writeSnapshot'),
    jest.spyOn(sockets, 'createWebSocket'),
  ];
  connection.blockSockets();
  addNote(maya, 'Tea');
  appState.setForeground(false);
  await maya.refreshInBackground();
  await waitForSync();
  spies.forEach(spy => spy.mockClear());

  await waitForSync();

  expect(spies.map(spy => spy.mock.calls.length)).toEqual([0, 0, 0, 0]);
});
