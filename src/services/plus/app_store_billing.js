import {NativeEventEmitter, NativeModules} from 'react-native';

const PRODUCT_ID = 'com.squeakyboards.app.plus';

function createOwnership(plusOwned) {
  return {plusOwned, verifiedAt: new Date().toISOString()};
}

/** Billing through StoreKit 2. docs/plus.md describes the interface. */
export const appStoreBilling = {
  isAvailable: true,

  getPrice: () => NativeModules.SqueakyBilling.getPrice(PRODUCT_ID),

  async buy() {
    const outcome = await NativeModules.SqueakyBilling.buy(PRODUCT_ID);
    return {...createOwnership(outcome === 'owned'), outcome};
  },

  restore: () =>
    NativeModules.SqueakyBilling.restore(PRODUCT_ID).then(createOwnership),

  checkOwnership: () =>
    NativeModules.SqueakyBilling.checkOwnership(PRODUCT_ID).then(
      createOwnership,
    ),

  subscribe(listener) {
    const emitter = new NativeEventEmitter(NativeModules.SqueakyBilling);
    const subscription = emitter.addListener('entitlementChanged', listener);
    return () => subscription.remove();
  },
};
