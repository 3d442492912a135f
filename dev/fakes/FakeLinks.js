import {FakeEmitter} from './FakeEmitter';

export class FakeLinks extends FakeEmitter {
  constructor(initialUrl = null) {
    super();
    this.initialUrl = initialUrl;
  }

  subscribe(listener) {
    if (this.initialUrl) {
      listener(this.initialUrl);
      this.initialUrl = null;
    }
    return super.subscribe(listener);
  }

  openUrl(url) {
    this.emitValue(url);
  }
}
