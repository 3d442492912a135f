import {FakeAppIcon} from '../../dev/fakes/FakeAppIcon';
import {FakeBilling} from '../../dev/fakes/FakeBilling';
import {FakeStorage} from '../../dev/fakes/FakeStorage';
import {FakeAdSlot} from './FakeAdSlot';

/** Devices that get the same storeAccount, a FakeStorage, share their purchase. */
export function createPlusServices({storeAccount}, network) {
  return {
    adSlot: new FakeAdSlot(),
    appIcon: new FakeAppIcon(new FakeStorage()),
    billing: new FakeBilling(new FakeStorage(), {
      accountStorage: storeAccount,
      network,
    }),
  };
}
