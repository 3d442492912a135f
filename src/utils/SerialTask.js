export const RETRY_DELAY_MS = 5000;

/**
 * Runs an asynchronous function, never twice at once. Requests that arrive
 * before a run starts share that run, and a failed run is retried.
 */
export class SerialTask {
  latestRun = Promise.resolve();
  isQueued = false;
  isStopped = false;
  timerId = null;

  constructor(performWork) {
    this.performWork = performWork;
  }

  /** Runs after delayMs. Another call before then restarts the delay. */
  scheduleRun(delayMs) {
    clearTimeout(this.timerId);
    if (!this.isStopped) {
      this.timerId = setTimeout(() => this.requestRun(), delayMs);
    }
  }

  /** Runs after any active run. Resolves to whether the run succeeded. */
  requestRun() {
    if (!this.isQueued) {
      this.isQueued = true;
      this.latestRun = this.latestRun.then(() => this.executeRun());
    }
    return this.latestRun;
  }

  stopRuns() {
    this.isStopped = true;
    clearTimeout(this.timerId);
  }

  async executeRun() {
    this.isQueued = false;
    clearTimeout(this.timerId);
    if (this.isStopped) {
      return false;
    }
    try {
      await this.performWork();
      return true;
    } catch {
      this.scheduleRun(RETRY_DELAY_MS);
      return false;
    }
  }
}
