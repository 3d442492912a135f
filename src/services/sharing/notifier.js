import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';

const CHANNEL = {id: 'shared-boards', name: 'Shared boards', sound: 'default'};
// By default, Notifee loads the launcher's class, and a launcher alias has none.
const PRESS_ACTION = {
  id: 'default',
  launchActivity: 'com.squeakyboards.app.MainActivity',
};

let pressListener = null;
let pendingUrl = null;

function deliverPress(notification) {
  const url = notification?.data?.url;
  if (url && pressListener) {
    pressListener(url);
  } else if (url) {
    pendingUrl = url;
  }
}

async function handleEvent({type, detail}) {
  if (type === EventType.PRESS) {
    deliverPress(detail.notification);
  }
}

// The press that launches the app can arrive before the stores have started.
notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);
if (Platform.OS === 'android') {
  notifee
    .getInitialNotification()
    .then(initial => deliverPress(initial?.notification));
}

function isAuthorized({authorizationStatus}) {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Notifee parses a title or body as HTML on Android. */
function escapeText(text) {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

export const notifier = {
  hasPermission: () => notifee.getNotificationSettings().then(isAuthorized),

  requestPermission: () => notifee.requestPermission().then(isAuthorized),

  openSettings: () => Linking.openSettings(),

  /** Replaces any notification with the same id. A press opens url. */
  async showNotification({id, title, body, url, isSilent}) {
    await notifee.createChannel(CHANNEL);
    await notifee.displayNotification({
      id,
      title: escapeText(title),
      body: escapeText(body),
      data: {url},
      android: {
        channelId: CHANNEL.id,
        smallIcon: 'ic_notification',
        onlyAlertOnce: true,
        pressAction: PRESS_ACTION,
      },
      ios: isSilent
        ? {
            threadId: url,
            interruptionLevel: 'passive',
            foregroundPresentationOptions: {banner: false, sound: false},
          }
        : {threadId: url, sound: 'default'},
    });
  },

  /** Calls listener with the url of each pressed notification, an earlier one included. */
  subscribe(listener) {
    pressListener = listener;
    if (pendingUrl) {
      listener(pendingUrl);
      pendingUrl = null;
    }
    return () => {
      pressListener = null;
    };
  },
};
