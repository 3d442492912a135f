import {waitMilliseconds} from '../utils/time';

const FORMAT_VERSION = 1;
export const WRITE_RETRY_DELAY_MS = 2000;

const FORMAT_VERSION_KEY = 'formatVersion';
const READ_BATCH_SIZE = 500;

export class NewerFormatError extends Error {}

function parseStoredValue(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * JSON values in a key-value storage. Every setValue made in one synchronous run
 * goes into one setMany transaction, and removals follow it. Writes are
 * serialized, and a failed write is retried until it succeeds.
 */
export class Database {
  pendingValues = new Map();
  activeWrite = null;

  constructor(storage, onWriteSettled) {
    this.storage = storage;
    this.onWriteSettled = onWriteSettled;
  }

  /** Throws NewerFormatError if a later release wrote the stored data. */
  async open() {
    const formatVersion = await this.readValue(FORMAT_VERSION_KEY);
    if (formatVersion > FORMAT_VERSION) {
      throw new NewerFormatError(
        `Stored formatVersion ${formatVersion} is above ${FORMAT_VERSION}.`,
      );
    }
    if (formatVersion === null) {
      this.setValue(FORMAT_VERSION_KEY, FORMAT_VERSION);
    }
  }

  async listKeys(prefix = '') {
    const keys = await this.storage.getAllKeys();
    return keys.filter(key => key.startsWith(prefix));
  }

  /** Returns the value of each key, or null where it is missing or corrupt. */
  async readValues(keys) {
    const values = [];
    for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
      const batchKeys = keys.slice(start, start + READ_BATCH_SIZE);
      const textsByKey = await this.storage.getMany(batchKeys);
      values.push(...batchKeys.map(key => parseStoredValue(textsByKey[key])));
    }
    return values;
  }

  async readValue(key) {
    const [value] = await this.readValues([key]);
    return value;
  }

  /** Schedules a write. The caller must not mutate value afterwards. */
  setValue(key, value) {
    this.pendingValues.set(key, value);
    this.activeWrite ??= Promise.resolve().then(() => this.writePending());
  }

  removeValue(key) {
    this.setValue(key, undefined);
  }

  /** Resolves once every scheduled write is in storage. */
  async flushWrites() {
    await this.activeWrite;
  }

  async writePending() {
    while (this.pendingValues.size > 0) {
      const batch = [...this.pendingValues];
      this.pendingValues.clear();
      try {
        await this.writeBatch(batch);
        this.onWriteSettled({hasFailed: false});
      } catch {
        this.pendingValues = new Map([...batch, ...this.pendingValues]);
        this.onWriteSettled({hasFailed: true});
        await waitMilliseconds(WRITE_RETRY_DELAY_MS);
      }
    }
    this.activeWrite = null;
  }

  async writeBatch(batch) {
    const textsByKey = {};
    const removedKeys = [];
    for (const [key, value] of batch) {
      if (value === undefined) {
        removedKeys.push(key);
      } else {
        textsByKey[key] = JSON.stringify(value);
      }
    }
    if (removedKeys.length < batch.length) {
      await this.storage.setMany(textsByKey);
    }
    if (removedKeys.length > 0) {
      await this.storage.removeMany(removedKeys);
    }
  }
}
