import {describeMemberships} from './memberships';
import {describeOperations} from './operations';
import {describeSockets} from './sockets';
import {createFixture} from './support';

/**
 * Declares what the app relies on from a server. createServices returns the
 * app's own clients for that server.
 */
export function describeContract(createServices) {
  const fixture = {};

  beforeEach(async () => {
    Object.assign(fixture, await createFixture(createServices()));
  });

  afterEach(() => fixture.sockets.setCredentials([]));

  describe('memberships', () => describeMemberships(fixture));
  describe('operations', () => describeOperations(fixture));
  describe('sockets', () => describeSockets(fixture));
}
