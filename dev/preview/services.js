import {FakeAppState} from '../fakes/FakeAppState';
import {FakeLinks} from '../fakes/FakeLinks';
import {FakeNetwork} from '../fakes/FakeNetwork';
import {FakeWidgetFiles} from '../fakes/FakeWidgetFiles';
import {createBrowserStorage} from './browser_storage';
import {FakePager} from './FakePager';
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

export function createPreviewServices({deviceName, link}) {
  return {
    appState: createAppState(),
    backgroundTasks: {registerHandler() {}},
    clock: Date,
    haptics: {playTap() {}},
    links: new FakeLinks(link),
    network: createNetwork(),
    Pager: FakePager,
    storage: createBrowserStorage(`${deviceName}/app`),
    toast: fakeToast,
    widgetFiles: new FakeWidgetFiles(
      createBrowserStorage(`${deviceName}/widgets`),
    ),
  };
}
