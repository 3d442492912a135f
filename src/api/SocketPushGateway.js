import {isEventList} from './responses';

/**
 * The app's side of PushGateway: register(memberId, token) and
 * onReceive(handler). With no push vendor, events arrive over the member's
 * socket, which has already presented the token.
 */
export class SocketPushGateway {
  memberIds = new Set();

  constructor(sockets) {
    this.sockets = sockets;
  }

  register(memberId) {
    this.memberIds.add(memberId);
  }

  /** Calls handler with each event for a registered member. Returns a disposer. */
  onReceive(handler) {
    return this.sockets.subscribe(({type, events}, memberId) => {
      if (
        type === 'events' &&
        this.memberIds.has(memberId) &&
        isEventList(events)
      ) {
        events.forEach(event => handler(event));
      }
    });
  }
}
