import {NativeEventEmitter, NativeModules, Platform} from 'react-native';

/** The files that the app shares with its widgets. */
export const widgetFiles = {
  /** Replaces snapshot.json atomically and reloads every widget. */
  writeSnapshot: contents =>
    NativeModules.SqueakyWidgets.writeSnapshot(contents),

  /** Resolves to one {name, contents} for each action file. */
  readActionFiles: () => NativeModules.SqueakyWidgets.readActionFiles(),

  deleteActionFiles: names =>
    NativeModules.SqueakyWidgets.deleteActionFiles(names),

  /** Calls listener after a widget writes an action file. */
  subscribe(listener) {
    // Android starts the headless task SqueakyWidgetActions instead.
    if (Platform.OS === 'android') {
      return () => {};
    }
    const subscription = new NativeEventEmitter(
      NativeModules.SqueakyWidgets,
    ).addListener('widgetActionWritten', listener);
    return () => subscription.remove();
  },
};
