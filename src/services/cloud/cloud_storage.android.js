import {DriveStorage} from './DriveStorage';
import {createGoogleAuth} from './google_auth';

export function createCloudStorage() {
  return new DriveStorage(createGoogleAuth(), 'https://www.googleapis.com');
}
