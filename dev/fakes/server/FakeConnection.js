import {createServerServices} from '../../../src/api';
import {FakeSocket} from './FakeSocket';

/**
 * The network path from one device to a FakeServer. The app's own HTTP and
 * socket clients run on it. Tests inject faults by replacing the interceptors.
 */
export class FakeConnection {
  constructor(server, network) {
    this.server = server;
    this.network = network;
    this.clearFaults();
  }

  clearFaults() {
    this.allowsSockets = true;
    /** Gets (deliver, request), and returns or resolves to {status, body, headers}. */
    this.interceptRequest = deliver => deliver();
    /** Gets (deliver, message). */
    this.interceptMessage = deliver => deliver();
  }

  /** Closes this device's sockets and refuses new ones. */
  blockSockets() {
    this.allowsSockets = false;
    Array.from(this.server.membersBySocket.keys())
      .filter(socket => socket.connection === this)
      .forEach(socket => socket.close());
  }

  createServices() {
    return createServerServices({
      serverUrl: this.server.url,
      createWebSocket: () => new FakeSocket(this),
      adapter: config => this.sendRequest(config),
    });
  }

  /** An axios adapter. */
  async sendRequest({method, url, params = {}, headers, data}) {
    if (!this.network.isOnline) {
      throw new Error('The device is offline.');
    }
    const request = {
      method: method.toUpperCase(),
      path: url,
      params,
      token: headers.Authorization?.replace('Bearer ', ''),
      body: data && JSON.parse(data),
    };
    const response = await this.interceptRequest(
      () => this.server.handleRequest(request),
      request,
    );
    return {...response, data: JSON.stringify(response.body)};
  }
}
