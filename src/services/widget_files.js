import {NativeModules} from 'react-native';

export const widgetFiles = NativeModules.SqueakyWidgets;
