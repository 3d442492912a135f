/** The files that the app shares with its widgets, kept in a key-value storage. */
export class FakeWidgetFiles {
  constructor(storage) {
    this.storage = storage;
  }
}
