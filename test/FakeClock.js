/** The system clock, shifted by offsetMs. */
export class FakeClock {
  constructor(offsetMs = 0) {
    this.offsetMs = offsetMs;
  }

  now() {
    return Date.now() + this.offsetMs;
  }
}
