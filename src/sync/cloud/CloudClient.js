import {CloudError} from './CloudError';

const METADATA_TIMEOUT_MS = 15000;
export const TRANSFER_TIMEOUT_MS = 120000;

/** Calls cloudStorage with a timeout, so that no call blocks sync for good. */
export class CloudClient {
  isClosed = false;

  constructor(cloudStorage) {
    this.cloudStorage = cloudStorage;
  }

  getAccountId() {
    const call = this.cloudStorage.getAccountId();
    return this.awaitCall(call, METADATA_TIMEOUT_MS);
  }

  listFiles() {
    return this.awaitCall(this.cloudStorage.listFiles(), METADATA_TIMEOUT_MS);
  }

  /** A listed file that is missing reads as empty, so it blocks no other file. */
  async readFile(name) {
    try {
      const call = this.cloudStorage.readFile(name);
      return await this.awaitCall(call, TRANSFER_TIMEOUT_MS);
    } catch (error) {
      if (error.code === 'not_found') {
        return '';
      }
      throw error;
    }
  }

  writeFile(name, text) {
    const call = this.cloudStorage.writeFile(name, text);
    return this.awaitCall(call, TRANSFER_TIMEOUT_MS);
  }

  /** Makes calls in flight reject when they answer. */
  close() {
    this.isClosed = true;
  }

  async awaitCall(call, timeoutMs) {
    let timerId;
    const timeout = new Promise((resolve, reject) => {
      timerId = setTimeout(
        () => reject(new CloudError('unavailable')),
        timeoutMs,
      );
    });
    const result = await Promise.race([call, timeout]).finally(() =>
      clearTimeout(timerId),
    );
    if (this.isClosed) {
      throw new CloudError('unavailable');
    }
    return result;
  }
}
