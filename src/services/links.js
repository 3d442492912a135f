import {
  Linking,
  NativeEventEmitter,
  NativeModules,
  Platform,
} from 'react-native';

export const links = {
  /** Calls listener with the URL that launched the app, and with each later one. */
  subscribe(listener) {
    const deliverUrl = url => url && listener(url);
    const subscriptions = [
      Linking.addEventListener('url', ({url}) => deliverUrl(url)),
    ];

    if (Platform.OS === 'ios') {
      // JavaScript can start before the scene, so iOS keeps launch links for it.
      const deliverPendingUrl = () =>
        NativeModules.SqueakyWidgets.consumePendingLink().then(deliverUrl);
      subscriptions.push(
        new NativeEventEmitter(NativeModules.SqueakyWidgets).addListener(
          'widgetLinkPending',
          deliverPendingUrl,
        ),
      );
      deliverPendingUrl();
    } else {
      Linking.getInitialURL().then(deliverUrl);
    }
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
};
