import {v4 as createId} from 'uuid';
import {CloudError} from '../../src/sync/cloud/CloudError';
import {FakeStorage} from './FakeStorage';

/** The files of one cloud account, kept in a key-value storage. */
export class FakeCloudAccount {
  constructor(id = createId(), storage = new FakeStorage()) {
    this.id = id;
    this.storage = storage;
  }

  async listFiles() {
    const keys = await this.storage.getAllKeys();
    const valuesByKey = await this.storage.getMany(
      keys.filter(key => key.startsWith('metadata/')),
    );
    return Object.values(valuesByKey).map(value => JSON.parse(value));
  }

  async readFile(name) {
    const key = `contents/${name}`;
    const {[key]: contents} = await this.storage.getMany([key]);
    if (contents === null) {
      throw new CloudError('not_found');
    }
    return contents;
  }

  async writeFile(name, contents) {
    const revision = createId();
    await this.storage.setMany({
      [`contents/${name}`]: contents,
      [`metadata/${name}`]: JSON.stringify({name, revision}),
    });
    return revision;
  }

  async deleteFiles() {
    await this.storage.removeMany(await this.storage.getAllKeys());
  }
}
