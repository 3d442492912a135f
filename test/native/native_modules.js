import {randomBytes} from 'node:crypto';

/** Returns a module whose methods resolve to the values of resultsByMethodName. */
function createModule(resultsByMethodName = {}) {
  const methods = Object.entries(resultsByMethodName).map(([name, result]) => [
    name,
    jest.fn().mockResolvedValue(result),
  ]);
  return {
    addListener() {},
    removeListeners() {},
    getConstants: () => ({}),
    ...Object.fromEntries(methods),
  };
}

function createCommonModules() {
  return {
    NotifeeApiModule: createModule({
      createChannel: null,
      displayNotification: null,
      getInitialNotification: null,
      getNotificationSettings: {authorizationStatus: 0},
    }),
    RNAsyncStorage: createModule({getKeys: [], getValues: [], setValues: []}),
    RNBackgroundFetch: createModule({configure: 2, finish: null}),
    RNCNetInfo: createModule({
      configure: null,
      getCurrentState: {type: 'wifi', isConnected: true},
    }),
    RNGetRandomValues: {
      getRandomBase64: byteCount => randomBytes(byteCount).toString('base64'),
    },
    RNHapticFeedback: createModule(),
    RNKeychainManager: createModule({getGenericPasswordForOptions: false}),
    SqueakyConfig: {getConstants: () => ({serverUrl: 'https://squeaky.test'})},
  };
}

const WIDGET_RESULTS = {readActionFiles: [], writeSnapshot: null};

function createIosModules() {
  return {
    RNSimpleToast: createModule(),
    SqueakyBilling: createModule({checkOwnership: false}),
    SqueakyCloud: createModule({
      getAccountId: 'account-1',
      listFiles: [],
      writeFile: 'revision-1',
    }),
    SqueakyWidgets: createModule({...WIDGET_RESULTS, consumePendingLink: null}),
  };
}

function createAndroidModules() {
  return {
    RNGoogleSignin: createModule({configure: null, signInSilently: null}),
    SqueakyWidgets: createModule(WIDGET_RESULTS),
  };
}

/**
 * Resets the module registry and returns react-native with the native modules
 * of a fresh install on platform. Require the code under test afterwards.
 */
export function loadReactNative(platform, initialAppState = 'active') {
  jest.resetModules();
  const reactNative = require('react-native');
  const {AppState, DeviceEventEmitter, NativeModules, Platform} = reactNative;
  Platform.OS = platform;
  Platform.select = values =>
    platform in values ? values[platform] : (values.native ?? values.default);
  AppState.currentState = initialAppState;
  AppState.addEventListener = (type, listener) =>
    DeviceEventEmitter.addListener('appStateDidChange', listener);
  Object.assign(
    NativeModules,
    createCommonModules(),
    platform === 'ios' ? createIosModules() : createAndroidModules(),
  );
  return reactNative;
}
