export const RETRY_DELAY_MS = 5000;

/**
 * Runs an asynchronous function, never twice at once. Requests that arrive
 * before a run starts share that run. It sets timers, and so retries a failed
 * run, only while the app is in the foreground.
 */
export class SerialTask {
  latestRun = Promise.resolve();
  isQueued = false;
  isStopped = false;
  timerId = null;
  failureCount = 0;
  lastError = null;

  /** getRetryDelay takes the count of consecutive failures and the last error. */
  constructor(device, performWork, getRetryDelay = () => RETRY_DELAY_MS) {
    this.device = device;
    this.performWork = performWork;
    this.getRetryDelay = getRetryDelay;
  }

  /** Runs after delayMs. Another call before then restarts the delay. */
  scheduleRun(delayMs) {
    clearTimeout(this.timerId);
    if (!this.isStopped && this.device.isForeground) {
      this.timerId = setTimeout(() => this.requestRun(), delayMs);
    }
  }

  /** Like scheduleRun, but runs at once in the background, where timers pause. */
  debounceRun(delayMs) {
    if (this.device.isForeground) {
      this.scheduleRun(delayMs);
    } else {
      this.requestRun();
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

  /** Like requestRun, but rejects with the run's error. */
  async runOrThrow() {
    await this.requestRun();
    if (this.lastError) {
      throw this.lastError;
    }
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
      this.failureCount = 0;
      this.lastError = null;
      return true;
    } catch (error) {
      this.failureCount += 1;
      this.lastError = error;
      this.scheduleRun(this.getRetryDelay(this.failureCount, error));
      return false;
    }
  }
}
