import {NativeModules, Platform} from 'react-native';

export const appIcon = {
  /** Whether a new icon appears only after the app leaves the foreground. */
  isChangeDeferred: Platform.OS === 'android',

  getIconId: () => NativeModules.SqueakyAppIcon.getIconId(),

  setIconId: iconId => NativeModules.SqueakyAppIcon.setIconId(iconId),
};
