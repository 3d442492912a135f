// One file per platform, because importing Google Sign-In throws on iOS, where it is not linked.
import {createCloudStorage} from './cloud_storage';

export function createCloudServices() {
  return {cloudStorage: createCloudStorage()};
}
