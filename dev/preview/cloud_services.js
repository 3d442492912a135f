import {FakeCloudAccount} from '../fakes/FakeCloudAccount';
import {FakeCloudStorage} from '../fakes/FakeCloudStorage';
import {createBrowserStorage} from './browser_storage';

/** The address parameter "cloud" is "drive", "signed-out" or "full". */
export function createCloudServices({accountName}, network) {
  const mode = new URLSearchParams(location.search).get('cloud');
  const account = new FakeCloudAccount(
    accountName,
    createBrowserStorage(`${accountName}/cloud`),
  );
  const cloudStorage = new FakeCloudStorage({
    account: mode === 'signed-out' ? null : account,
    network,
    provider: mode === 'drive' ? 'drive' : 'icloud',
  });
  cloudStorage.isFull = mode === 'full';
  return {cloudStorage};
}
