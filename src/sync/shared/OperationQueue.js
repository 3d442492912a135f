/**
 * A durable first-in, first-out queue. Each operation has its own key, and the
 * stored range of indexes makes listing the database's keys unnecessary.
 */
export class OperationQueue {
  firstIndex = 0;
  operations = [];

  constructor(database, key) {
    this.database = database;
    this.key = key;
  }

  get length() {
    return this.operations.length;
  }

  /** An unreadable operation loads as null and keeps its index. */
  async loadOperations() {
    const range = await this.database.readValue(this.key);
    this.firstIndex = range?.firstIndex ?? 0;
    this.operations = await this.database.readValues(
      Array.from({length: range?.length ?? 0}, (_, offset) =>
        this.getOperationKey(offset),
      ),
    );
  }

  getFirst(count) {
    return this.operations.slice(0, count);
  }

  addOperation(operation) {
    this.database.setValue(this.getOperationKey(this.length), operation);
    this.operations.push(operation);
    this.saveRange();
  }

  removeFirst(count) {
    for (let offset = 0; offset < count; offset += 1) {
      this.database.removeValue(this.getOperationKey(offset));
    }
    this.operations.splice(0, count);
    this.firstIndex += count;
    this.saveRange();
  }

  deleteQueue() {
    this.removeFirst(this.length);
    this.database.removeValue(this.key);
  }

  getOperationKey(offset) {
    return `${this.key}:${this.firstIndex + offset}`;
  }

  saveRange() {
    const {firstIndex, length} = this;
    this.database.setValue(this.key, {firstIndex, length});
  }
}
