import {FakeAppState} from '../dev/fakes/FakeAppState';
import {FakeLinks} from '../dev/fakes/FakeLinks';
import {FakeNetwork} from '../dev/fakes/FakeNetwork';
import {FakeStorage} from '../dev/fakes/FakeStorage';
import {FakeWidgetFiles} from '../dev/fakes/FakeWidgetFiles';
import {FakeClock} from './FakeClock';

/** Returns what the stores of one new device need. Benchmarks use it too. */
export function createTestServices(overrides = {}) {
  return {
    appState: new FakeAppState(),
    clock: new FakeClock(),
    links: new FakeLinks(),
    network: new FakeNetwork(),
    storage: new FakeStorage(),
    widgetFiles: new FakeWidgetFiles(new FakeStorage()),
    ...overrides,
  };
}
