const STATE_KEY = 'cloudState';

/** What this device knows about its cloud account, kept across launches. */
export class SyncState {
  /** The only account that may receive this device's file. */
  accountId = null;
  /** One {name, revision, errorCode} per merged file; this device's has a checksum too. */
  files = [];
  /** The number of credentials in the keychain when files was saved. */
  credentialCount = 0;
  lastSyncAt = null;
  isLoaded = false;

  constructor(database) {
    this.database = database;
  }

  async loadFields() {
    if (!this.isLoaded) {
      Object.assign(this, await this.database.readValue(STATE_KEY));
      this.isLoaded = true;
    }
  }

  saveFields(fields) {
    Object.assign(this, fields);
    const {accountId, files, credentialCount, lastSyncAt} = this;
    this.database.setValue(STATE_KEY, {
      accountId,
      files,
      credentialCount,
      lastSyncAt,
    });
  }

  getFile(name) {
    return this.files.find(file => file.name === name);
  }

  saveFile(file) {
    this.forgetFiles(({name}) => name === file.name);
    this.saveFields({files: [...this.files, file]});
  }

  /** Makes the next sync download the files that match predicate. */
  forgetFiles(predicate) {
    this.files = this.files.filter(file => !predicate(file));
  }

  /** Returns the most severe errorCode of any file, or null. */
  getFileErrorCode() {
    const codes = this.files.map(file => file.errorCode);
    return (
      ['newer_format', 'damaged_file'].find(code => codes.includes(code)) ??
      null
    );
  }
}
