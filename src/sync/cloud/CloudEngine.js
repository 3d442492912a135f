import {getChecksum} from './checksum';
import {CloudClient} from './CloudClient';
import {AccountChangedError} from './CloudError';
import {
  getFileName,
  isDeviceFile,
  parseFile,
  serializeFile,
} from './file_format';
import {collectContents, isMergedNote, mergeContents} from './local_contents';
import {SyncState} from './SyncState';
import {breakVersionTies} from './version_ties';

/** One sync is pullFiles, then pushFile. The caller runs one sync at a time. */
export class CloudEngine {
  /** Another account that the user has agreed to merge into. */
  acceptedAccountId = null;
  /** Whether the next pull first checks which merged files must be read again. */
  needsRecheck = true;

  constructor(root) {
    this.root = root;
    this.client = new CloudClient(root.services.cloudStorage);
    this.state = new SyncState(root.database);
  }

  get ownFileName() {
    return getFileName(this.root.installationId);
  }

  /** Merges every file whose revision changed, this device's included. */
  async pullFiles() {
    const {client, root, state} = this;
    await state.loadFields();
    await this.openAccount();
    await root.credentials.loadCredentials();
    if (this.needsRecheck) {
      this.forgetUnmergedFiles();
      this.needsRecheck = false;
    }

    const listing = (await client.listFiles()).filter(isDeviceFile);
    const files = [];
    const contentsList = [];
    for (const {name, revision} of listing) {
      if (state.getFile(name)?.revision === revision) {
        files.push(state.getFile(name));
      } else {
        const {contents, errorCode, checksum} = await this.downloadFile(name);
        files.push({name, revision, errorCode, checksum});
        contentsList.push(contents);
      }
    }
    if (contentsList.length > 0) {
      await this.verifyAccount();
      await mergeContents(root, contentsList);
    }
    state.saveFields({files, credentialCount: root.credentials.records.length});
  }

  /** Uploads this device's file, unless it is up to date or of a newer format. */
  async pushFile() {
    const name = this.ownFileName;
    const file = this.state.getFile(name);
    const contents = collectContents(this.root);
    const checksum = getChecksum(contents);
    if (file?.checksum === checksum || file?.errorCode === 'newer_format') {
      return;
    }
    const text = serializeFile(contents);
    await this.verifyAccount();
    const revision = await this.client.writeFile(name, text);
    this.state.saveFile({name, revision, errorCode: null, checksum});
  }

  async downloadFile(name) {
    const text = await this.client.readFile(name);
    if (name !== this.ownFileName) {
      const {notes} = this.root.records;
      return parseFile(text, entry => isMergedNote(entry, notes));
    }
    const {contents, errorCode} = parseFile(text);
    return {
      contents: breakVersionTies(this.root, contents),
      errorCode,
      checksum: errorCode ? null : getChecksum(contents),
    };
  }

  /** Adopts the first account, or an accepted one. Throws for any other. */
  async openAccount() {
    const accountId = await this.client.getAccountId();
    if (accountId === this.state.accountId) {
      return;
    }
    if (this.state.accountId && accountId !== this.acceptedAccountId) {
      throw new AccountChangedError(accountId);
    }
    this.acceptedAccountId = null;
    this.state.saveFields({accountId, files: [], lastSyncAt: null});
  }

  /** Throws if the account has changed since openAccount. */
  async verifyAccount() {
    const accountId = await this.client.getAccountId();
    if (accountId !== this.state.accountId) {
      throw new AccountChangedError(accountId);
    }
  }

  /**
   * Forgets the files that may hold something that this device lacks: an update
   * may read a newer format, a restored backup may omit the keychain, and a
   * stored record may have become unreadable.
   */
  forgetUnmergedFiles() {
    const {root, state} = this;
    const lacksCredentials =
      root.credentials.records.length < state.credentialCount;
    const checksum = getChecksum(collectContents(root));
    state.forgetFiles(
      file =>
        file.errorCode ||
        lacksCredentials ||
        (file.name === this.ownFileName && file.checksum !== checksum),
    );
  }
}
