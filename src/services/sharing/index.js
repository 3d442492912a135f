import {NativeModules, Share} from 'react-native';
import {createServerServices} from '../../api';
import {keychain} from './keychain';
import {notifier} from './notifier';

export function createSharingServices() {
  return {
    ...createServerServices({
      serverUrl: NativeModules.SqueakyConfig.getConstants().serverUrl,
      createWebSocket: url => new WebSocket(url),
    }),
    keychain,
    notifier,
    shareSheet: {shareText: message => Share.share({message})},
  };
}
