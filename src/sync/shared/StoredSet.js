import {StoredValue} from './StoredValue';

/** A StoredValue that is a list of unique ids. */
export class StoredSet extends StoredValue {
  constructor(database, key) {
    super(database, key, []);
  }

  hasId(id) {
    return this.value.includes(id);
  }

  addIds(ids) {
    this.setValue(Array.from(new Set([...this.value, ...ids])));
  }

  deleteIds(ids) {
    const deletedIds = new Set(ids);
    this.setValue(this.value.filter(id => !deletedIds.has(id)));
  }
}
