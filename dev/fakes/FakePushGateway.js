import {FakeEmitter} from './FakeEmitter';

/** A push vendor between a FakeServer, which calls notify, and one device. */
export class FakePushGateway extends FakeEmitter {
  tokensByMemberId = new Map();
  sends = [];

  register(memberId, token) {
    this.tokensByMemberId.set(memberId, token);
  }

  notify(sharedBoardId, event, recipientIds) {
    this.sends.push({sharedBoardId, event, recipientIds});
    if (recipientIds.some(memberId => this.tokensByMemberId.has(memberId))) {
      this.emitValue(event);
    }
  }

  onReceive(handler) {
    return this.subscribe(handler);
  }
}
