import {Platform} from 'react-native';
import {DriveStorage} from './DriveStorage';
import {icloudStorage} from './icloud_storage';

function createDriveStorage() {
  // Importing Google Sign-In throws on iOS, where it is not linked.
  const {createGoogleAuth} = require('./google_auth');
  return new DriveStorage(createGoogleAuth(), 'https://www.googleapis.com');
}

export function createCloudServices() {
  return {
    cloudStorage: Platform.OS === 'ios' ? icloudStorage : createDriveStorage(),
  };
}
