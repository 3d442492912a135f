import {FakeKeychain} from '../../dev/fakes/FakeKeychain';
import {FakeNotifier} from '../../dev/fakes/FakeNotifier';
import {FakeShareSheet} from '../../dev/fakes/FakeShareSheet';
import {FakeStorage} from '../../dev/fakes/FakeStorage';
import {FakeConnection} from '../../dev/fakes/server/FakeConnection';
import {FakeServer} from '../../dev/fakes/server/FakeServer';

/** Devices that are given the same server can share boards. */
export function createSharingServices({server = new FakeServer()}, network) {
  const connection = new FakeConnection(server, network);
  return {
    ...connection.createServices(),
    connection,
    keychain: new FakeKeychain(new FakeStorage()),
    notifier: new FakeNotifier(),
    server,
    shareSheet: new FakeShareSheet(),
    toast: {showMessage() {}},
  };
}
