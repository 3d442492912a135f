import {getBackoffDelay} from '../../api/timing';
import {SerialTask} from '../../utils/SerialTask';

function getRetryDelay(failureCount, {retryAfterMs = 0}) {
  return Math.max(getBackoffDelay(failureCount), retryAfterMs);
}

/** A SerialTask that calls the server. It sets no timer while offline. */
export class NetworkTask extends SerialTask {
  constructor(device, sendRequests) {
    super(device, sendRequests, getRetryDelay);
  }

  scheduleRun(delayMs) {
    if (this.device.isOnline) {
      super.scheduleRun(delayMs);
    }
  }
}
