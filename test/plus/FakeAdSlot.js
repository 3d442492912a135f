import {FakeEmitter} from '../../dev/fakes/FakeEmitter';
import {waitMilliseconds} from '../../src/utils/time';

export class FakeAdSlot extends FakeEmitter {
  /** @type {'loaded' | 'failed' | 'none'} */
  loadResult = 'loaded';
  /** @type {'shown' | 'failed' | 'none'} */
  showResult = 'shown';
  loadDurationMs = 100;
  requests = [];
  shownCount = 0;

  async load(request) {
    this.requests.push(request);
    await waitMilliseconds(this.loadDurationMs);
    return this.loadResult;
  }

  async show() {
    if (this.showResult === 'shown') {
      this.shownCount += 1;
    }
    return this.showResult;
  }
}
