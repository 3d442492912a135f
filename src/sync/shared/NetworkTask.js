import {getBackoffDelay} from '../../api/timing';
import {SerialTask} from '../../utils/SerialTask';

/**
 * Runs requests serially and retries them with backoff. It sets timers only
 * while the app is online and in the foreground.
 */
export class NetworkTask {
  task = new SerialTask(() => this.executeRun());
  failureCount = 0;
  lastError = null;

  constructor(device, sendRequests) {
    this.device = device;
    this.sendRequests = sendRequests;
  }

  get isStopped() {
    return this.task.isStopped;
  }

  /** Runs after any active run. Never rejects. */
  requestRun() {
    return this.task.requestRun();
  }

  /** Like requestRun, but rejects with the run's error. */
  async runOrThrow() {
    await this.requestRun();
    if (this.lastError) {
      throw this.lastError;
    }
  }

  scheduleRun(delayMs) {
    if (this.device.isForeground && this.device.isOnline) {
      this.task.scheduleRun(delayMs);
    }
  }

  stopRuns() {
    this.task.stopRuns();
  }

  async executeRun() {
    try {
      await this.sendRequests();
      this.failureCount = 0;
      this.lastError = null;
    } catch (error) {
      this.failureCount += 1;
      this.lastError = error;
      this.scheduleRun(
        Math.max(getBackoffDelay(this.failureCount), error.retryAfterMs ?? 0),
      );
    }
  }
}
