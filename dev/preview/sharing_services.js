import {createServerServices} from '../../src/api';
import {FakeKeychain} from '../fakes/FakeKeychain';
import {FakeNotifier} from '../fakes/FakeNotifier';
import {FakeShareSheet} from '../fakes/FakeShareSheet';
import {createBrowserStorage} from './browser_storage';
import {showSystemBanner} from './system_banner';

function createNotifier(isGranted) {
  const notifier = new FakeNotifier();
  notifier.isGranted = isGranted;
  notifier.willGrantPermission = isGranted;
  notifier.displays.subscribe(notification =>
    showSystemBanner({
      ...notification,
      testId: 'notification',
      onPress: () => notifier.pressNotification(notification),
    }),
  );
  return notifier;
}

function createShareSheet() {
  const shareSheet = new FakeShareSheet();
  shareSheet.subscribe(text =>
    showSystemBanner({
      testId: 'share-sheet',
      title: 'Tap to copy',
      body: text,
      onPress: () => navigator.clipboard.writeText(text),
    }),
  );
  return shareSheet;
}

export function createSharingServices({deviceName, notifications, serverUrl}) {
  return {
    ...createServerServices({
      serverUrl,
      createWebSocket: url => new WebSocket(url),
    }),
    keychain: new FakeKeychain(createBrowserStorage(`${deviceName}/keychain`)),
    notifier: createNotifier(notifications !== 'denied'),
    shareSheet: createShareSheet(),
  };
}
