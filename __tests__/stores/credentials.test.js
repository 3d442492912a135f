import {CREDENTIAL} from '../../test/cloud/devices';
import {restartStore, startStore} from '../../test/stores';

async function readAfterRestart(store) {
  const {credentials} = await restartStore(store);
  await credentials.loadCredentials();
  return credentials.records;
}

it('keeps the first credential of each memberId', async () => {
  const store = await startStore();
  const otherCredential = {memberId: 'member-2', token: 'token-2'};

  await store.credentials.mergeCredentials([
    CREDENTIAL,
    otherCredential,
    {...CREDENTIAL, token: 'token-3'},
  ]);

  expect(await readAfterRestart(store)).toEqual([CREDENTIAL, otherCredential]);
});

it('repeats a failed keychain write at the next merge', async () => {
  const store = await startStore();
  jest
    .spyOn(store.services.keychain, 'writeSecret')
    .mockRejectedValueOnce(new Error('The keychain is locked.'));
  await expect(
    store.credentials.mergeCredentials([CREDENTIAL]),
  ).rejects.toThrow('locked');

  await store.credentials.mergeCredentials([CREDENTIAL]);

  expect(await readAfterRestart(store)).toEqual([CREDENTIAL]);
});
