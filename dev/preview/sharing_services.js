import {FakeKeychain} from '../fakes/FakeKeychain';
import {createBrowserStorage} from './browser_storage';

export function createSharingServices({deviceName}) {
  return {
    keychain: new FakeKeychain(createBrowserStorage(`${deviceName}/keychain`)),
  };
}
