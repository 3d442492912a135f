import {FakeEmitter} from './FakeEmitter';

export class FakeAppState extends FakeEmitter {
  isInForeground = true;

  isForeground() {
    return this.isInForeground;
  }

  setForeground(isForeground) {
    this.isInForeground = isForeground;
    this.emitValue(isForeground);
  }
}
