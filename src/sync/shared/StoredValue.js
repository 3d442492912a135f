import {observable, runInAction} from 'mobx';

/** An observable, immutable JSON value under one database key. */
export class StoredValue {
  constructor(database, key, defaultValue) {
    this.database = database;
    this.key = key;
    this.box = observable.box(defaultValue, {deep: false});
  }

  get value() {
    return this.box.get();
  }

  async loadValue() {
    const value = await this.database.readValue(this.key);
    runInAction(() => this.box.set(value ?? this.value));
  }

  /** Neither writes nor notifies observers if value equals the current one. */
  setValue(value) {
    if (JSON.stringify(value) !== JSON.stringify(this.value)) {
      this.database.setValue(this.key, value);
      runInAction(() => this.box.set(value));
    }
  }

  setFields(fields) {
    this.setValue({...this.value, ...fields});
  }

  removeValue() {
    this.database.removeValue(this.key);
  }
}
