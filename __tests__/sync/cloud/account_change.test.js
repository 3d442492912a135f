import {FakeCloudAccount} from '../../../dev/fakes/FakeCloudAccount';
import {
  addNote,
  getAllTexts,
  readDeviceFile,
  recordRequests,
  restartDevice,
  startDevice,
  startPhone,
  startPhoneAndTablet,
} from '../../../test/cloud/devices';
import formatOneFile from '../../../test/cloud/file_format_1.json';
import {stopStore} from '../../../test/stores';

/** Returns a phone with "Milk" that is now signed in to an account with "Tea". */
async function startPhoneOnNewAccount() {
  const {account, phone} = await startPhone();
  const newAccount = new FakeCloudAccount();
  const otherDevice = await startDevice(newAccount);
  addNote(otherDevice, 'Tea');
  await otherDevice.cloud.syncFiles();
  await stopStore(otherDevice);
  phone.services.cloudStorage.account = newAccount;
  return {account, newAccount, phone};
}

it('sends the new account no request, even after a restart', async () => {
  const {newAccount, phone} = await startPhoneOnNewAccount();
  const requests = recordRequests(newAccount);

  await phone.cloud.syncFiles();
  const restartedPhone = await restartDevice(phone);

  expect(restartedPhone.cloud.status).toBe('account_changed');
  expect(requests).toEqual([]);
});

it('combines the boards once the user accepts the new account', async () => {
  const {newAccount, phone} = await startPhoneOnNewAccount();
  await phone.cloud.syncFiles();

  await phone.cloud.acceptAccount(phone.cloud.newAccountId);

  expect(getAllTexts(phone).sort()).toEqual(['Milk', 'Tea']);
  expect(await readDeviceFile(newAccount, phone)).toContain('Milk');
});

it('does not apply an acceptance to a third account', async () => {
  const {newAccount, phone} = await startPhoneOnNewAccount();
  const thirdAccount = new FakeCloudAccount();
  phone.services.cloudStorage.account = thirdAccount;

  await phone.cloud.acceptAccount(newAccount.id);

  expect(await thirdAccount.listFiles()).toEqual([]);
});

it('resumes without asking when the previous account returns', async () => {
  const {account, phone} = await startPhoneOnNewAccount();
  await phone.cloud.syncFiles();

  phone.services.cloudStorage.account = account;
  await phone.cloud.syncFiles();

  expect(phone.cloud.status).toBe('synced');
});

it('keeps every note after signing out', async () => {
  const {phone} = await startPhone();

  phone.services.cloudStorage.account = null;
  await phone.cloud.syncFiles();

  expect(phone.cloud.status).toBe('signed_out');
  expect(getAllTexts(phone)).toEqual(['Milk']);
});

describe('an account that changes in the middle of a sync', () => {
  it('receives no upload', async () => {
    const {account, phone} = await startPhone();
    const {cloudStorage} = phone.services;
    const newAccount = new FakeCloudAccount();
    jest.spyOn(cloudStorage, 'listFiles').mockImplementationOnce(() => {
      cloudStorage.account = newAccount;
      return account.listFiles();
    });
    addNote(phone, 'Tea');

    await phone.cloud.syncFiles();

    expect(await newAccount.listFiles()).toEqual([]);
  });

  it('has none of its files merged', async () => {
    const {phone, tablet} = await startPhoneAndTablet();
    const {cloudStorage} = phone.services;
    addNote(tablet, 'Tea');
    await tablet.cloud.syncFiles();
    jest.spyOn(cloudStorage, 'readFile').mockImplementationOnce(async () => {
      cloudStorage.account = new FakeCloudAccount();
      return JSON.stringify(formatOneFile);
    });

    await phone.cloud.syncFiles();

    expect(getAllTexts(phone)).toEqual(['Milk']);
  });
});
