import {NativeEventEmitter, NativeModules, Platform} from 'react-native';

const {SqueakyWidgets} = NativeModules;

/** The files that the app shares with its widgets. */
export const widgetFiles = {
  /** Replaces snapshot.json atomically and reloads every widget. */
  writeSnapshot: contents => SqueakyWidgets.writeSnapshot(contents),

  /** Resolves to one {name, contents} for each action file. */
  readActionFiles: () => SqueakyWidgets.readActionFiles(),

  deleteActionFiles: names => SqueakyWidgets.deleteActionFiles(names),

  /** Calls listener after a widget writes an action file. */
  subscribe(listener) {
    // Android starts the headless task SqueakyWidgetActions instead.
    if (Platform.OS === 'android') {
      return () => {};
    }
    const subscription = new NativeEventEmitter(SqueakyWidgets).addListener(
      'widgetActionWritten',
      listener,
    );
    return () => subscription.remove();
  },
};
