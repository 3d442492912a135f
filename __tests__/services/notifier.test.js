const BOARD_URL = 'squeaky://board/1';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AuthorizationStatus: {AUTHORIZED: 1},
  EventType: {DISMISSED: 0, PRESS: 1},
  default: {
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn().mockResolvedValue(null),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

function loadNotifier(platform) {
  jest.resetModules();
  require('react-native').Platform.OS = platform;
  const {default: notifee, EventType} = require('@notifee/react-native');
  return {
    notifee,
    EventType,
    ...require('../../src/services/sharing/notifier'),
  };
}

function emitEvent(addHandler, type) {
  const [handler] = addHandler.mock.calls[0];
  return handler({type, detail: {notification: {data: {url: BOARD_URL}}}});
}

it.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'keeps a press that %s delivers before the stores subscribe',
  async methodName => {
    const {notifee, notifier, EventType} = loadNotifier('ios');
    const listener = jest.fn();
    await emitEvent(notifee[methodName], EventType.PRESS);

    notifier.subscribe(listener);

    expect(listener.mock.calls).toEqual([[BOARD_URL]]);
  },
);

it('opens nothing when a notification is dismissed', async () => {
  const {notifee, notifier, EventType} = loadNotifier('ios');
  const listener = jest.fn();
  notifier.subscribe(listener);

  await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

it.each([
  ['android', '&lt;b>Salt &amp; pepper'],
  ['ios', '<b>Salt & pepper'],
])('shows markup in a note as text on %s', async (platform, expectedBody) => {
  const {notifee, notifier} = loadNotifier(platform);

  await notifier.showNotification({
    title: 'Groceries',
    body: '<b>Salt & pepper',
  });

  expect(notifee.displayNotification.mock.calls[0][0].body).toBe(expectedBody);
});
