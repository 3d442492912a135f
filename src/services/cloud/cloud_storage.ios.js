import {NativeModules} from 'react-native';

/** Returns the files of the user's private CloudKit database. */
export function createCloudStorage() {
  const {SqueakyCloud} = NativeModules;
  return {
    provider: 'icloud',
    getAccountId: () => SqueakyCloud.getAccountId(),
    listFiles: () => SqueakyCloud.listFiles(),
    readFile: name => SqueakyCloud.readFile(name),
    writeFile: (name, contents) => SqueakyCloud.writeFile(name, contents),
  };
}
