import {FakeEmitter} from './FakeEmitter';

const SNAPSHOT_KEY = 'snapshot.json';
const ACTION_PREFIX = 'actions/';

/** The files that the app shares with its widgets, kept in a key-value storage. */
export class FakeWidgetFiles extends FakeEmitter {
  /** Emits when the system would redraw the widgets. */
  reloads = new FakeEmitter();

  constructor(storage) {
    super();
    this.storage = storage;
  }

  async writeSnapshot(contents) {
    await this.storage.setMany({[SNAPSHOT_KEY]: contents});
    this.reloads.emitValue();
  }

  async readActionFiles() {
    const keys = await this.storage.getAllKeys();
    const contentsByKey = await this.storage.getMany(
      keys.filter(key => key.startsWith(ACTION_PREFIX)),
    );
    return Object.entries(contentsByKey).map(([key, contents]) => ({
      name: key.slice(ACTION_PREFIX.length),
      contents,
    }));
  }

  async deleteActionFiles(names) {
    await this.storage.removeMany(names.map(name => ACTION_PREFIX + name));
  }

  // Only widgets call the methods below.

  async readSnapshot() {
    const contentsByKey = await this.storage.getMany([SNAPSHOT_KEY]);
    return contentsByKey[SNAPSHOT_KEY];
  }

  async writeActionFile(name, contents) {
    await this.storage.setMany({[ACTION_PREFIX + name]: contents});
    this.reloads.emitValue();
    this.emitValue();
  }
}
