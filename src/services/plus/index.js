import {Platform} from 'react-native';
import {appIcon} from './app_icon';
import {appStoreBilling} from './app_store_billing';
import {PlusCardAdSlot} from './PlusCardAdSlot';
import {unavailableBilling} from './unavailable_billing';

const platformBilling =
  Platform.OS === 'ios' ? appStoreBilling : unavailableBilling;

export function createPlusServices(billing = platformBilling) {
  return {adSlot: new PlusCardAdSlot(billing), appIcon, billing};
}
