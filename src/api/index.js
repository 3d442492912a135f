import {SharingApi} from './SharingApi';
import {SocketPool} from './SocketPool';
import {SocketPushGateway} from './SocketPushGateway';

/** Returns the services that talk to the server. None connects until it is used. */
export function createServerServices({serverUrl, createWebSocket, adapter}) {
  const socketUrl = `${serverUrl.replace(/^http/, 'ws')}/updates`;
  const sockets = new SocketPool(() => createWebSocket(socketUrl));
  return {
    api: new SharingApi(serverUrl, adapter),
    pushGateway: new SocketPushGateway(sockets),
    sockets,
  };
}
