import {FakeEmitter} from './FakeEmitter';

export class FakeNetwork extends FakeEmitter {
  isOnline = true;

  subscribe(listener) {
    listener(this.isOnline);
    return super.subscribe(listener);
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    this.emitValue(isOnline);
  }
}
