import {PlusCardAdSlot} from '../../src/services/plus/PlusCardAdSlot';
import {unavailableBilling} from '../../src/services/plus/unavailable_billing';
import {FakeAppIcon} from '../fakes/FakeAppIcon';
import {FakeBilling} from '../fakes/FakeBilling';
import {createBrowserStorage} from './browser_storage';

function createBilling({deviceName, accountName}, network) {
  const outcome =
    new URLSearchParams(location.search).get('billing') ?? 'owned';
  if (outcome === 'unavailable') {
    return unavailableBilling;
  }
  const billing = new FakeBilling(
    createBrowserStorage(`${deviceName}/billing`),
    {accountStorage: createBrowserStorage(`${accountName}/store`), network},
  );
  billing.outcome = outcome;
  return billing;
}

export function createPlusServices(options, network) {
  const billing = createBilling(options, network);
  return {
    adSlot: new PlusCardAdSlot(billing),
    appIcon: new FakeAppIcon(
      createBrowserStorage(`${options.deviceName}/icon`),
    ),
    billing,
  };
}
