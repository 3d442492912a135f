import {NativeModules} from 'react-native';

/** The files of the user's private CloudKit database. */
export const icloudStorage = {
  provider: 'icloud',
  getAccountId: () => NativeModules.SqueakyCloud.getAccountId(),
  listFiles: () => NativeModules.SqueakyCloud.listFiles(),
  readFile: name => NativeModules.SqueakyCloud.readFile(name),
  writeFile: (name, contents) =>
    NativeModules.SqueakyCloud.writeFile(name, contents),
};
