import {FakeCloudAccount} from '../../../dev/fakes/FakeCloudAccount';
import {DAY_MS} from '../../../src/utils/time';
import {
  addNote,
  editFirstNote,
  getAllTexts,
  readDeviceFile,
  startDevice,
  startPhone,
  startPhoneAndTablet,
  syncDevices,
} from '../../../test/cloud/devices';
import {FakeClock} from '../../../test/FakeClock';
import {
  addNotes,
  createTexts,
  getBoardNames,
  stopStore,
} from '../../../test/stores';

const HOUR_MS = DAY_MS / 24;

it('adds no "My board" on a second and a third device', async () => {
  const {account, phone, tablet} = await startPhoneAndTablet();
  const laptop = await startDevice(account);

  await syncDevices(phone, tablet, laptop);

  expect([phone, tablet, laptop].map(getBoardNames)).toEqual([
    ['My board'],
    ['My board'],
    ['My board'],
  ]);
});

it('does not upload the untouched "My board"', async () => {
  const account = new FakeCloudAccount();
  const phone = await startDevice(account);
  phone.boards.createBoard('Work');

  await phone.cloud.syncFiles();

  const {boards} = JSON.parse(await readDeviceFile(account, phone));
  expect(boards.map(board => board.name)).toEqual(['Work']);
});

it('keeps the notes written before the first sync', async () => {
  const {account} = await startPhone();
  const tablet = await startDevice(null);
  addNote(tablet, 'Tea');

  tablet.services.cloudStorage.account = account;
  await tablet.cloud.syncFiles();

  expect(getAllTexts(tablet).sort()).toEqual(['Milk', 'Tea']);
});

it('merges the display name and the notification toggles', async () => {
  const {phone, tablet} = await startPhoneAndTablet();
  phone.settings.editSettings({displayName: 'Robin'});
  tablet.settings.editSettings({notifyAdded: false});

  await syncDevices(phone, tablet);

  expect(phone.settings.record).toMatchObject({
    displayName: 'Robin',
    notifyAdded: false,
  });
  expect(tablet.settings.record).toEqual(phone.settings.record);
});

it('lets a later edit win over that of a clock an hour ahead', async () => {
  const {phone, tablet} = await startPhoneAndTablet({
    clock: new FakeClock(HOUR_MS),
  });
  editFirstNote(tablet, {text: 'Oat milk'});
  await syncDevices(tablet, phone);

  editFirstNote(phone, {text: 'Soy milk'});
  await syncDevices(phone, tablet);

  expect([phone, tablet].map(getAllTexts)).toEqual([
    ['Soy milk'],
    ['Soy milk'],
  ]);
});

it('reverts and revives nothing when a device returns after three months', async () => {
  const {account, phone, tablet} = await startPhoneAndTablet();
  const board = phone.boards.currentBoard;
  const notes = addNotes(board, {crossedNotes: ['Tea']});
  const workBoard = phone.boards.createBoard('Work');
  addNotes(workBoard, {openNotes: ['Invoice']});
  await syncDevices(phone, tablet);
  const tabletServices = await stopStore(tablet);
  editFirstNote(phone, {text: 'Oat milk'});
  board.eraseNotes(notes);
  phone.boards.eraseBoard(workBoard);
  jest.setSystemTime(Date.now() + 90 * DAY_MS);
  phone.erased.purgeExpiredRecords();
  await phone.cloud.syncFiles();

  const oldTablet = await startDevice(account, tabletServices);
  await syncDevices(oldTablet, phone);

  for (const store of [phone, oldTablet]) {
    expect(getBoardNames(store)).toEqual(['My board']);
    expect(getAllTexts(store)).toEqual(['Oat milk']);
    expect(store.erased.records).toEqual([]);
  }
});

it('keeps an unsent note whose board one device purged and another restored', async () => {
  const {account, phone, tablet} = await startPhoneAndTablet();
  const laptop = await startDevice(account);
  phone.boards.createBoard('Work');
  phone.boards.eraseBoard(phone.boards.currentBoard);
  await syncDevices(phone, tablet);
  phone.erased.purgeRecord(phone.erased.records[0]);
  jest.setSystemTime(Date.now() + 1000);
  tablet.erased.restoreBoard(tablet.erased.records[0]);
  await phone.cloud.syncFiles();
  await tablet.cloud.syncFiles();
  addNote(laptop, 'Tea');

  await syncDevices(laptop, phone);

  expect(getAllTexts(phone)).toEqual(['Milk', 'Tea']);
});

it('stores only the records that a merged file changed', async () => {
  const {phone, tablet} = await startPhoneAndTablet();
  addNotes(phone.boards.currentBoard, {openNotes: createTexts(99)});
  await syncDevices(phone, tablet);
  editFirstNote(phone, {text: 'Oat milk'});
  const setMany = jest.spyOn(tablet.services.storage, 'setMany');

  await syncDevices(phone, tablet);

  const keys = setMany.mock.calls.flatMap(([values]) => Object.keys(values));
  expect(keys.filter(key => key !== 'cloudState')).toHaveLength(1);
});
