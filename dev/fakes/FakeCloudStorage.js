import {CloudError} from '../../src/sync/cloud/CloudError';

/** One device's access to a FakeCloudAccount. A null account is signed out. */
export class FakeCloudStorage {
  isOnline = true;
  isFull = false;

  /** With the provider "drive", calls fail until connectAccount. */
  constructor({account = null, network, provider = 'icloud'}) {
    this.account = account;
    this.provider = provider;
    this.isConnected = provider === 'icloud';
    network.subscribe(isOnline => {
      this.isOnline = isOnline;
    });
  }

  async connectAccount() {
    this.requireNetwork();
    this.isConnected = true;
  }

  async disconnectAccount() {
    this.isConnected = false;
  }

  async getAccountId() {
    return this.requireAccount().id;
  }

  async listFiles() {
    this.requireNetwork();
    return this.requireAccount().listFiles();
  }

  async readFile(name) {
    this.requireNetwork();
    return this.requireAccount().readFile(name);
  }

  async writeFile(name, contents) {
    this.requireNetwork();
    if (this.isFull) {
      throw new CloudError('storage_full');
    }
    return this.requireAccount().writeFile(name, contents);
  }

  requireAccount() {
    if (!this.isConnected) {
      throw new CloudError('not_connected');
    }
    if (!this.account) {
      throw new CloudError('signed_out');
    }
    return this.account;
  }

  requireNetwork() {
    if (!this.isOnline) {
      throw new CloudError('offline');
    }
  }
}
