import {loadReactNative} from '../../test/native/native_modules';

const FETCH_EVENT = {taskId: 'task-1', timeout: false};

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function launchInBackground(platform, handler = async () => {}) {
  const reactNative = loadReactNative(platform, 'background');
  const {backgroundTasks} = require('../../src/services/background_tasks');
  backgroundTasks.registerHandler(handler);
  await flushPromises();
  return reactNative;
}

describe('on Android', () => {
  it('does not configure the refresh in a headless launch, which would cancel its job', async () => {
    const {NativeModules} = await launchInBackground('android');

    expect(NativeModules.RNBackgroundFetch.configure).not.toHaveBeenCalled();
  });

  it('configures the refresh once, when the app first comes to the foreground', async () => {
    const {DeviceEventEmitter, NativeModules} =
      await launchInBackground('android');

    for (const state of ['active', 'background', 'active']) {
      DeviceEventEmitter.emit('appStateDidChange', state);
      await flushPromises();
    }

    expect(NativeModules.RNBackgroundFetch.configure).toHaveBeenCalledTimes(1);
  });

  it.each(['BackgroundFetch', 'SqueakyWidgetActions'])(
    'runs the handler in the headless task %s',
    async taskName => {
      const handler = jest.fn().mockResolvedValue();
      const {AppRegistry} = await launchInBackground('android', handler);

      AppRegistry.startHeadlessTask(1, taskName, FETCH_EVENT);

      expect(handler).toHaveBeenCalledTimes(1);
    },
  );
});

describe('on iOS', () => {
  it('finishes a refresh after its handler', async () => {
    const {DeviceEventEmitter, NativeModules} = await launchInBackground('ios');

    DeviceEventEmitter.emit('fetch', FETCH_EVENT);
    await flushPromises();

    expect(NativeModules.RNBackgroundFetch.finish.mock.calls).toEqual([
      ['task-1'],
    ]);
  });

  it('finishes a stalled refresh at its timeout', async () => {
    const {DeviceEventEmitter, NativeModules} = await launchInBackground(
      'ios',
      () => new Promise(() => {}),
    );
    DeviceEventEmitter.emit('fetch', FETCH_EVENT);
    await flushPromises();

    DeviceEventEmitter.emit('fetch', {...FETCH_EVENT, timeout: true});

    expect(NativeModules.RNBackgroundFetch.finish.mock.calls).toEqual([
      ['task-1'],
    ]);
  });
});
