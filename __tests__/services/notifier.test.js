import {APPLICATION_ID} from '../../test/native/android_project';
import {loadReactNative} from '../../test/native/native_modules';

const BOARD_URL = 'squeaky://board/1';
const NOTIFICATION = {
  id: 'group-1',
  title: 'Groceries',
  body: 'Milk',
  url: BOARD_URL,
};
const EVENT_DETAIL = {notification: {data: {url: BOARD_URL}}};
const FOREGROUND_EVENT_NAME = 'app.notifee.notification-event';
const BACKGROUND_EVENT_NAME = 'app.notifee.notification-event-background';

function loadNotifier() {
  return require('../../src/services/sharing/notifier').notifier;
}

function emitEvent(eventName, typeName) {
  const {EventType} = require('@notifee/react-native');
  require('react-native').DeviceEventEmitter.emit(eventName, {
    type: EventType[typeName],
    detail: EVENT_DETAIL,
  });
}

/** Returns what Notifee, after its validation, passes to its native module. */
async function showNotification(platform, fields) {
  const {NotifeeApiModule} = loadReactNative(platform).NativeModules;
  await loadNotifier().showNotification({...NOTIFICATION, ...fields});
  return NotifeeApiModule.displayNotification.mock.calls[0][0];
}

it.each([FOREGROUND_EVENT_NAME, BACKGROUND_EVENT_NAME])(
  'keeps a press that %s delivers before the stores subscribe',
  eventName => {
    loadReactNative('ios');
    const notifier = loadNotifier();
    const listener = jest.fn();
    emitEvent(eventName, 'PRESS');

    notifier.subscribe(listener);

    expect(listener.mock.calls).toEqual([[BOARD_URL]]);
  },
);

it('delivers the press that launched the app on Android', async () => {
  const {NotifeeApiModule} = loadReactNative('android').NativeModules;
  NotifeeApiModule.getInitialNotification.mockResolvedValue(EVENT_DETAIL);
  const listener = jest.fn();

  loadNotifier().subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener.mock.calls).toEqual([[BOARD_URL]]);
});

it('opens nothing when a notification is dismissed', () => {
  loadReactNative('ios');
  const listener = jest.fn();
  loadNotifier().subscribe(listener);

  emitEvent(FOREGROUND_EVENT_NAME, 'DISMISSED');

  expect(listener).not.toHaveBeenCalled();
});

it('makes a press open MainActivity, not a launcher alias', async () => {
  const {android} = await showNotification('android');

  expect(android.pressAction.launchActivity).toBe(
    `${APPLICATION_ID}.MainActivity`,
  );
});

it('shows a silent update on iOS without a banner or a sound', async () => {
  const {ios} = await showNotification('ios', {isSilent: true});

  expect(ios).toMatchObject({
    interruptionLevel: 'passive',
    foregroundPresentationOptions: {banner: false, sound: false},
  });
});

it.each([
  ['android', '&lt;b>Salt &amp; pepper'],
  ['ios', '<b>Salt & pepper'],
])('shows markup in a note as text on %s', async (platform, expectedBody) => {
  const {body} = await showNotification(platform, {body: '<b>Salt & pepper'});

  expect(body).toBe(expectedBody);
});
