import {DeviceEventEmitter, NativeModules} from 'react-native';
import {appStoreBilling} from '../../../src/services/plus/app_store_billing';

function mockNativeMethod(methodName, result) {
  const method = jest.fn().mockResolvedValue(result);
  NativeModules.SqueakyBilling = {[methodName]: method};
  return method;
}

it.each(['getPrice', 'buy', 'restore', 'checkOwnership'])(
  'passes the product id to %s',
  async methodName => {
    const method = mockNativeMethod(methodName);

    await appStoreBilling[methodName]();

    expect(method).toHaveBeenCalledWith('com.squeakyboards.app.plus');
  },
);

it.each([
  ['buy', 'owned', {plusOwned: true, outcome: 'owned'}],
  ['buy', 'pending', {plusOwned: false, outcome: 'pending'}],
  ['buy', 'cancelled', {plusOwned: false, outcome: 'cancelled'}],
  ['restore', true, {plusOwned: true}],
  ['checkOwnership', false, {plusOwned: false}],
])('converts the %s result %s', async (methodName, nativeResult, expected) => {
  mockNativeMethod(methodName, nativeResult);

  expect(await appStoreBilling[methodName]()).toEqual({
    ...expected,
    verifiedAt: new Date().toISOString(),
  });
});

it('forwards entitlementChanged until it is unsubscribed', () => {
  NativeModules.SqueakyBilling = {addListener() {}, removeListeners() {}};
  const listener = jest.fn();
  const unsubscribe = appStoreBilling.subscribe(listener);

  DeviceEventEmitter.emit('entitlementChanged');
  unsubscribe();
  DeviceEventEmitter.emit('entitlementChanged');

  expect(listener).toHaveBeenCalledTimes(1);
});
