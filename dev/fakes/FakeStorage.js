/** The part of AsyncStorage that the app uses, over a Map or an object like one. */
export class FakeStorage {
  constructor(values = new Map()) {
    this.values = values;
  }

  async getAllKeys() {
    return Array.from(this.values.keys());
  }

  async getMany(keys) {
    return Object.fromEntries(
      keys.map(key => [key, this.values.get(key) ?? null]),
    );
  }

  async setMany(valuesByKey) {
    Object.entries(valuesByKey).forEach(([key, value]) =>
      this.values.set(key, value),
    );
  }

  async removeMany(keys) {
    keys.forEach(key => this.values.delete(key));
  }
}
