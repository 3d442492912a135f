import {UpdateSocket} from './UpdateSocket';

/** One UpdateSocket for each credential in use. There is normally one. */
export class SocketPool {
  socketsByMemberId = new Map();
  listeners = new Set();
  isRetryEnabled = true;

  constructor(createWebSocket) {
    this.createWebSocket = createWebSocket;
  }

  /** Opens a socket for each of credentials that has none, and closes the rest. */
  setCredentials(credentials) {
    this.socketsByMemberId.forEach((socket, memberId) => {
      if (!credentials.some(credential => credential.memberId === memberId)) {
        socket.closeConnection();
        this.socketsByMemberId.delete(memberId);
      }
    });
    credentials
      .filter(({memberId}) => !this.socketsByMemberId.has(memberId))
      .forEach(credential => this.addSocket(credential));
  }

  /** While isRetryEnabled is false, a socket that fails waits for reconnectSockets. */
  setRetryEnabled(isRetryEnabled) {
    this.isRetryEnabled = isRetryEnabled;
  }

  reconnectSockets() {
    this.socketsByMemberId.forEach(socket => socket.openConnection());
  }

  isReady(memberId) {
    return this.socketsByMemberId.get(memberId)?.isReady ?? false;
  }

  /** Calls listener with each message and the id of the member who got it. */
  subscribe(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  addSocket({memberId, token}) {
    const socket = new UpdateSocket(
      this.createWebSocket,
      token,
      message =>
        this.listeners.forEach(listener => listener(message, memberId)),
      () => this.isRetryEnabled,
    );
    this.socketsByMemberId.set(memberId, socket);
    socket.openConnection();
  }
}
