import {FakeCloudStorage} from '../../dev/fakes/FakeCloudStorage';

/** A device is signed out unless the test passes a FakeCloudAccount as cloudAccount. */
export function createCloudServices({cloudAccount, cloudProvider}, network) {
  return {
    cloudStorage: new FakeCloudStorage({
      account: cloudAccount,
      network,
      provider: cloudProvider,
    }),
  };
}
