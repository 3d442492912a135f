/** The part of WebSocket that the app uses. Events are asynchronous and use no timer. */
export class FakeSocket {
  listenersByType = {};

  constructor(connection) {
    this.connection = connection;
    const canOpen = connection.network.isOnline && connection.allowsSockets;
    this.emitEvent(canOpen ? 'open' : 'error');
  }

  addEventListener(type, listener) {
    this.listenersByType[type] = listener;
  }

  send(text) {
    this.connection.server.authenticateSocket(this, JSON.parse(text).token);
  }

  close() {
    this.connection.server.membersBySocket.delete(this);
    this.emitEvent('close');
  }

  receiveMessage(message) {
    const data = JSON.stringify(message);
    this.connection.interceptMessage(
      () => this.emitEvent('message', {data}),
      message,
    );
  }

  emitEvent(type, event) {
    Promise.resolve().then(() => this.listenersByType[type]?.(event));
  }
}
