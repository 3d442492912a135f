import {FakeEmitter} from './FakeEmitter';

export class FakeLinks extends FakeEmitter {
  constructor(initialUrl = null) {
    super();
    this.initialUrl = initialUrl;
  }

  async getInitialUrl() {
    return this.initialUrl;
  }

  openUrl(url) {
    this.emitValue(url);
  }
}
