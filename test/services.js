import {FakeAppState} from '../dev/fakes/FakeAppState';
import {FakeLinks} from '../dev/fakes/FakeLinks';
import {FakeNetwork} from '../dev/fakes/FakeNetwork';
import {FakeStorage} from '../dev/fakes/FakeStorage';
import {FakeWidgetFiles} from '../dev/fakes/FakeWidgetFiles';
import {FakeClock} from './FakeClock';
import {createCloudServices} from './cloud/services';
import {createPlusServices} from './plus/services';
import {createSharingServices} from './sharing/services';

/** Returns what the stores of one new device need. Benchmarks use it too. */
export function createTestServices(overrides = {}) {
  const network = overrides.network ?? new FakeNetwork();
  return {
    appState: new FakeAppState(),
    clock: new FakeClock(),
    links: new FakeLinks(),
    network,
    storage: new FakeStorage(),
    widgetFiles: new FakeWidgetFiles(new FakeStorage()),
    ...createCloudServices(overrides, network),
    ...createPlusServices(overrides, network),
    ...createSharingServices(overrides, network),
    ...overrides,
  };
}
