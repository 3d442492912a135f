import {getBackoffDelay, REQUEST_TIMEOUT_MS} from './timing';

function parseMessage(text) {
  try {
    return JSON.parse(text) ?? {};
  } catch {
    return {};
  }
}

/**
 * One member's connection to /updates, which reconnects after a failure if
 * canRetry returns true. onMessage gets the server's messages, and
 * {type: 'lost'} when a ready connection drops.
 */
export class UpdateSocket {
  socket = null;
  isReady = false;
  failureCount = 0;
  timerId = null;

  constructor(createWebSocket, token, onMessage, canRetry) {
    this.createWebSocket = createWebSocket;
    this.token = token;
    this.onMessage = onMessage;
    this.canRetry = canRetry;
  }

  /** Replaces the current connection, if there is one. */
  openConnection() {
    this.closeConnection();
    const socket = this.createWebSocket();
    const addListener = (type, listener) =>
      socket.addEventListener(type, event => {
        if (socket === this.socket) {
          listener(event);
        }
      });
    addListener('open', () => socket.send(JSON.stringify({token: this.token})));
    addListener('message', ({data}) => this.handleMessage(parseMessage(data)));
    addListener('error', () => this.handleFailure());
    addListener('close', () => this.handleFailure());
    this.socket = socket;
    this.timerId = setTimeout(() => this.handleFailure(), REQUEST_TIMEOUT_MS);
  }

  closeConnection() {
    const {socket} = this;
    clearTimeout(this.timerId);
    this.socket = null;
    this.isReady = false;
    socket?.close();
  }

  handleMessage(message) {
    if (message.type === 'ready') {
      clearTimeout(this.timerId);
      this.isReady = true;
      this.failureCount = 0;
    }
    this.onMessage(message);
  }

  handleFailure() {
    const wasReady = this.isReady;
    this.closeConnection();
    this.failureCount += 1;
    if (this.canRetry()) {
      this.timerId = setTimeout(
        () => this.openConnection(),
        getBackoffDelay(this.failureCount),
      );
    }
    if (wasReady) {
      this.onMessage({type: 'lost'});
    }
  }
}
