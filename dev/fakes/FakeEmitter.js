/** The base of the fakes that the app subscribes to. */
export class FakeEmitter {
  listeners = new Set();

  subscribe(listener) {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emitValue(value) {
    this.listeners.forEach(listener => listener(value));
  }
}
