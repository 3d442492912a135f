import {FakeEmitter} from './FakeEmitter';

/** The system's share sheet. It records and emits each shared text. */
export class FakeShareSheet extends FakeEmitter {
  sharedTexts = [];

  async shareText(text) {
    this.sharedTexts.push(text);
    this.emitValue(text);
  }
}
