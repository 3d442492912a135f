import {FakeCloudAccount} from '../../../dev/fakes/FakeCloudAccount';
import {CloudError} from '../../../src/sync/cloud/CloudError';
import {parseFile} from '../../../src/sync/cloud/file_format';
import {
  addNote,
  getAllTexts,
  readDeviceFile,
  recordRequests,
  restartDevice,
  startDevice,
  startPhone,
  syncDevices,
  writeDeviceFile,
} from '../../../test/cloud/devices';
import formatOneFile from '../../../test/cloud/file_format_1.json';
import {getBoardNames} from '../../../test/stores';

const OTHER_FILE_NAME = 'device-other.json';
const FORMAT_ONE_TEXT = JSON.stringify(formatOneFile);
const NEWER_FORMAT_TEXT = JSON.stringify({...formatOneFile, formatVersion: 2});

async function startWithFile(text) {
  const account = new FakeCloudAccount();
  await account.writeFile(OTHER_FILE_NAME, text);
  return {account, phone: await startDevice(account)};
}

describe('format 1', () => {
  it('opens in this release', async () => {
    const {phone} = await startWithFile(FORMAT_ONE_TEXT);

    expect(getBoardNames(phone)).toEqual(['Groceries', 'Lisbon trip']);
    expect(phone.boards.liveBoards[1].membership.role).toBe('owner');
    expect(getAllTexts(phone)).toEqual(['Oat milk']);
    expect(phone.erased.records).toMatchObject([{text: 'Renew passport'}]);
    expect(phone.records.tombstonesByKey.size).toBe(2);
    expect(phone.settings.record.displayName).toBe('Robin');
    expect(phone.credentials.records).toEqual(formatOneFile.credentials);
  });

  it('is what this release writes', async () => {
    const {account, phone} = await startWithFile(FORMAT_ONE_TEXT);

    expect(JSON.parse(await readDeviceFile(account, phone))).toEqual(
      formatOneFile,
    );
  });
});

describe.each([
  ['empty', ''],
  ['truncated', FORMAT_ONE_TEXT.slice(0, 900)],
  ['null', 'null'],
  ['HTML', '<html></html>'],
  ['without a formatVersion', '{"boards": []}'],
  ['without lists', '{"formatVersion": 1, "notes": 5}'],
])('a file that is %s', (_, text) => {
  it('is reported and changes no note', async () => {
    const {account, phone} = await startPhone();
    await account.writeFile(OTHER_FILE_NAME, text);

    await phone.cloud.syncFiles();

    expect(phone.cloud.status).toBe('damaged_file');
    expect(getAllTexts(phone)).toEqual(['Milk']);
  });

  it('is replaced by the device that owns it', async () => {
    const {account, phone} = await startPhone();
    await writeDeviceFile(account, phone, text);
    const tablet = await startDevice(account);

    await syncDevices(phone, tablet);

    expect(tablet.cloud.status).toBe('synced');
    expect(getAllTexts(tablet)).toEqual(['Milk']);
  });
});

it.each([
  ['notes', null],
  ['notes', {...formatOneFile.notes[0], text: 5}],
  ['notes', {...formatOneFile.notes[0], versions: {}}],
  ['notes', formatOneFile.boards[2]],
  ['boards', formatOneFile.notes[2]],
  ['boards', {...formatOneFile.boards[0], membership: {role: 'owner'}}],
  ['settings', {id: 'settings'}],
  ['credentials', {memberId: 'member-2'}],
])('leaves out only the invalid entry of %s (case %#)', (listName, entry) => {
  const entries = [entry, ...formatOneFile[listName]];

  const {contents, errorCode} = parseFile(
    JSON.stringify({...formatOneFile, [listName]: entries}),
  );

  expect(contents[listName]).toEqual(formatOneFile[listName]);
  expect(errorCode).toBe('damaged_file');
});

describe('a file of a newer format', () => {
  it('is reported and not merged', async () => {
    const {phone} = await startWithFile(NEWER_FORMAT_TEXT);

    expect(phone.cloud.status).toBe('newer_format');
    expect(getBoardNames(phone)).toEqual(['My board']);
  });

  it('does not stop the uploads of another device', async () => {
    const {account, phone} = await startWithFile(NEWER_FORMAT_TEXT);
    addNote(phone, 'Tea');

    await phone.cloud.syncFiles();

    expect(await readDeviceFile(account, phone)).toContain('Tea');
  });

  it('is never overwritten by the device that owns it', async () => {
    const {account, phone} = await startPhone();
    await writeDeviceFile(account, phone, NEWER_FORMAT_TEXT);
    addNote(phone, 'Tea');

    await syncDevices(phone);
    const restartedPhone = await restartDevice(phone);

    expect(await readDeviceFile(account, restartedPhone)).toBe(
      NEWER_FORMAT_TEXT,
    );
  });

  it('is not downloaded at every sync', async () => {
    const {account, phone} = await startWithFile(NEWER_FORMAT_TEXT);
    const requests = recordRequests(account);

    await phone.cloud.syncFiles();

    expect(requests).toEqual(['listFiles']);
  });

  it('is downloaded again at launch, since the app may have been updated', async () => {
    const {account, phone} = await startWithFile(NEWER_FORMAT_TEXT);
    const requests = recordRequests(account);

    await restartDevice(phone);

    expect(requests).toEqual(['listFiles', 'readFile']);
  });
});

it('downloads a listed file that was missing again on "Sync now"', async () => {
  const {account} = await startPhone();
  jest
    .spyOn(account, 'readFile')
    .mockRejectedValueOnce(new CloudError('not_found'));
  const tablet = await startDevice(account);

  await tablet.cloud.recheckFiles();

  expect(getAllTexts(tablet)).toEqual(['Milk']);
});

it('ignores a file that belongs to no device', async () => {
  const {account, phone} = await startPhone();
  await account.writeFile('cover.png', 'PNG');

  await phone.cloud.syncFiles();

  expect(phone.cloud.status).toBe('synced');
});
