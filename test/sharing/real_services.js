import NodeWebSocket from 'ws';
import {createServerServices} from '../../src/api';

/** Returns the app's server services for Node, which has no WebSocket of its own. */
export function createRealServerServices(serverUrl) {
  return createServerServices({
    serverUrl,
    createWebSocket: url => new NodeWebSocket(url),
  });
}
