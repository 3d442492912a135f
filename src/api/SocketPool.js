import {UpdateSocket} from './UpdateSocket';

/** One UpdateSocket for each credential in use. There is normally one. */
export class SocketPool {
  socketsByMemberId = new Map();
  listeners = new Set();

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
    const socket = new UpdateSocket(this.createWebSocket, token, message =>
      this.listeners.forEach(listener => listener(message, memberId)),
    );
    this.socketsByMemberId.set(memberId, socket);
    socket.openConnection();
  }
}
