import {DeviceEventEmitter, NativeModules} from 'react-native';
import {widgetFiles} from '../../src/services/widget_files';

const nativeModule = {
  writeSnapshot: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

NativeModules.SqueakyWidgets = nativeModule;

it('passes on a failed snapshot write, so that it is retried', async () => {
  nativeModule.writeSnapshot.mockRejectedValue(new Error('ENOSPC'));

  await expect(widgetFiles.writeSnapshot('{}')).rejects.toThrow('ENOSPC');
});

it('reports the iOS action event until it is unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = widgetFiles.subscribe(listener);

  DeviceEventEmitter.emit('widgetActionWritten');
  unsubscribe();
  DeviceEventEmitter.emit('widgetActionWritten');

  expect(listener).toHaveBeenCalledTimes(1);
});
