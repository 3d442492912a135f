import {FakeAppState} from '../fakes/FakeAppState';
import {FakeLinks} from '../fakes/FakeLinks';
import {FakeNetwork} from '../fakes/FakeNetwork';
import {FakeWidgetFiles} from '../fakes/FakeWidgetFiles';
import {createBrowserStorage} from './browser_storage';
import {FakePager} from './FakePager';
import {createCloudServices} from './cloud_services';
import {createPlusServices} from './plus_services';
import {createSharingServices} from './sharing_services';
import {fakeToast} from './toast';

function createAppState() {
  const appState = new FakeAppState();
  document.addEventListener('visibilitychange', () =>
    appState.setForeground(document.visibilityState === 'visible'),
  );
  return appState;
}

function createNetwork() {
  const network = new FakeNetwork();
  window.addEventListener('online', () => network.setOnline(true));
  window.addEventListener('offline', () => network.setOnline(false));
  return network;
}

function createWidgetFiles(deviceName) {
  const files = new FakeWidgetFiles(
    createBrowserStorage(`${deviceName}/widgets`),
  );
  // A Home Screen in another tab has written an action file.
  window.addEventListener('storage', () => files.emitValue());
  return files;
}

export function createPreviewServices(options) {
  const {deviceName, link} = options;
  const network = createNetwork();
  return {
    appState: createAppState(),
    backgroundTasks: {registerHandler() {}},
    clock: Date,
    haptics: {playTap() {}},
    links: new FakeLinks(link),
    network,
    Pager: FakePager,
    storage: createBrowserStorage(`${deviceName}/app`),
    toast: fakeToast,
    widgetFiles: createWidgetFiles(deviceName),
    ...createCloudServices(options, network),
    ...createPlusServices(options, network),
    ...createSharingServices(options, network),
  };
}
