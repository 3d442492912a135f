import {POLL_INTERVAL_MS} from '../../../src/sync/cloud/schedule';
import {
  addNote,
  createBackup,
  CREDENTIAL,
  editFirstNote,
  getAllTexts,
  recordRequests,
  startDevice,
  startPhone,
} from '../../../test/cloud/devices';
import {stopStore} from '../../../test/stores';

/** Returns two running phones with one installation id. */
async function startPhoneAndCopy() {
  const {account, phone} = await startPhone();
  const copy = await startDevice(account, {storage: await createBackup(phone)});
  return {account, phone, copy};
}

/** Makes one upload overwrite the other, then lets the phones poll. */
async function uploadConcurrently(...stores) {
  await Promise.all(stores.map(store => store.cloud.syncFiles()));
  await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);
}

it('recovers the notes uploaded after the backup was made', async () => {
  const {account, phone} = await startPhone();
  const storage = await createBackup(phone);
  addNote(phone, 'Tea');
  await phone.cloud.syncFiles();
  await stopStore(phone);

  const restoredPhone = await startDevice(account, {storage});

  expect(getAllTexts(restoredPhone)).toEqual(['Milk', 'Tea']);
});

it('recovers the credentials that the backup omits', async () => {
  const {account, phone} = await startPhone();
  await phone.credentials.mergeCredentials([CREDENTIAL]);
  await phone.cloud.syncFiles();

  const restoredPhone = await startDevice(account, {
    storage: await createBackup(phone),
  });

  expect(restoredPhone.credentials.records).toEqual([CREDENTIAL]);
});

describe('two phones that share a file', () => {
  it('converge after one overwrites the upload of the other', async () => {
    const {phone, copy} = await startPhoneAndCopy();
    addNote(phone, 'Rice');
    addNote(copy, 'Tea');

    await uploadConcurrently(phone, copy);

    expect(getAllTexts(phone).sort()).toEqual(['Milk', 'Rice', 'Tea']);
    expect(getAllTexts(copy)).toEqual(getAllTexts(phone));
  });

  it('converge after giving two texts the same version', async () => {
    const {phone, copy} = await startPhoneAndCopy();
    editFirstNote(phone, {text: 'Oat milk'});
    editFirstNote(copy, {text: 'Soy milk'});

    await uploadConcurrently(phone, copy);

    expect(getAllTexts(copy)).toEqual(getAllTexts(phone));
  });

  it('stop exchanging it once they are idle', async () => {
    const {account, phone, copy} = await startPhoneAndCopy();
    addNote(phone, 'Rice');
    addNote(copy, 'Tea');
    await uploadConcurrently(phone, copy);
    const requests = recordRequests(account);

    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

    expect(requests).toEqual(['listFiles', 'listFiles']);
  });
});
