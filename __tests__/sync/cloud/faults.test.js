import {getEntryKey} from '../../../src/storage/entry_storage';
import {TRANSFER_TIMEOUT_MS} from '../../../src/sync/cloud/CloudClient';
import {CloudError} from '../../../src/sync/cloud/CloudError';
import {FIRST_RETRY_DELAY_MS} from '../../../src/sync/cloud/schedule';
import {
  addNote,
  CREDENTIAL,
  getAllTexts,
  readDeviceFile,
  restartDevice,
  startDevice,
  startPhone,
  startPhoneAndTablet,
  writeDeviceFile,
} from '../../../test/cloud/devices';

describe.each(['getAccountId', 'listFiles', 'readFile', 'writeFile'])(
  'when %s',
  methodName => {
    /** Returns a phone with a note to upload and another to download. */
    async function startPhoneWithFault(implementation) {
      const {account, phone, tablet} = await startPhoneAndTablet();
      addNote(tablet, 'Rice');
      await tablet.cloud.syncFiles();
      addNote(phone, 'Tea');
      jest
        .spyOn(phone.services.cloudStorage, methodName)
        .mockImplementationOnce(implementation);
      return {account, phone};
    }

    async function readUploadedTexts(account, store) {
      const {notes} = JSON.parse(await readDeviceFile(account, store));
      return notes.map(note => note.text).sort();
    }

    const rejectCall = () => Promise.reject(new CloudError('rate_limited'));

    it('fails, the sync reports the cause', async () => {
      const {phone} = await startPhoneWithFault(rejectCall);

      expect(await phone.cloud.syncFiles()).toBe(false);
      expect(phone.cloud.status).toBe('rate_limited');
    });

    it.each([
      ['fails', rejectCall],
      ['never answers', () => new Promise(() => {})],
    ])('%s, a retry delivers every note', async (_, implementation) => {
      const {account, phone} = await startPhoneWithFault(implementation);

      phone.cloud.syncFiles();
      await jest.advanceTimersByTimeAsync(
        TRANSFER_TIMEOUT_MS + FIRST_RETRY_DELAY_MS,
      );

      expect(await readUploadedTexts(account, phone)).toEqual([
        'Milk',
        'Rice',
        'Tea',
      ]);
      expect(phone.cloud.status).toBe('synced');
    });
  },
);

it('launches and saves notes while the cloud never answers', async () => {
  const {account, phone} = await startPhone();
  jest.spyOn(account, 'listFiles').mockReturnValue(new Promise(() => {}));

  const restartedPhone = await restartDevice(phone);
  addNote(restartedPhone, 'Tea');

  expect(getAllTexts(await restartDevice(restartedPhone))).toEqual([
    'Milk',
    'Tea',
  ]);
});

it('uploads again when the cloud is suddenly empty', async () => {
  const {account, phone} = await startPhone();
  await account.deleteFiles();

  await phone.cloud.syncFiles();

  expect(getAllTexts(await startDevice(account))).toEqual(['Milk']);
});

it('uploads again when an earlier upload arrives late', async () => {
  const {account, phone} = await startPhone();
  const earlierContents = await readDeviceFile(account, phone);
  addNote(phone, 'Tea');
  await phone.cloud.syncFiles();
  await writeDeviceFile(account, phone, earlierContents);

  await phone.cloud.syncFiles();

  expect(getAllTexts(await startDevice(account))).toEqual(['Milk', 'Tea']);
});

it('still downloads while the cloud storage is full', async () => {
  const {phone, tablet} = await startPhoneAndTablet();
  addNote(tablet, 'Tea');
  await tablet.cloud.syncFiles();
  phone.services.cloudStorage.isFull = true;

  await phone.cloud.syncFiles();

  expect(getAllTexts(phone)).toEqual(['Milk', 'Tea']);
});

it('keeps the uploaded credentials while the keychain is unreadable', async () => {
  const {account, phone} = await startPhone();
  await phone.credentials.mergeCredentials([CREDENTIAL]);
  await phone.cloud.syncFiles();
  jest
    .spyOn(phone.services.keychain, 'readSecret')
    .mockRejectedValue(new Error('The keychain is locked.'));

  const restartedPhone = await restartDevice(phone);

  expect(await readDeviceFile(account, restartedPhone)).toContain(
    CREDENTIAL.token,
  );
});

it('recovers a note that became unreadable on the device', async () => {
  const {phone} = await startPhone();
  const [note] = phone.boards.currentBoard.notes;
  phone.services.storage.values.set(getEntryKey(note), '{');

  expect(getAllTexts(await restartDevice(phone))).toEqual(['Milk']);
});
