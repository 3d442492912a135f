import {FakeKeychain} from '../../dev/fakes/FakeKeychain';
import {FakeStorage} from '../../dev/fakes/FakeStorage';

export function createSharingServices() {
  return {keychain: new FakeKeychain(new FakeStorage())};
}
