import {AD_TIMEOUT_MS} from '../../src/stores/Ads';
import {DAY_MS} from '../../src/utils/time';

export const HOUR_MS = DAY_MS / 24;

/** Leaves the app, moves its clock by elapsedMs, and opens the app again. */
export function reopenApp({services: {appState, clock}}, elapsedMs = 0) {
  appState.setForeground(false);
  clock.offsetMs += elapsedMs;
  appState.setForeground(true);
}

/** Opens a newly installed app on its second and third day, when an ad is due. */
export function reopenOnThirdDay(store) {
  reopenApp(store, DAY_MS);
  reopenApp(store, DAY_MS);
}

/** Waits until no ad can follow the latest open, and returns the total shown. */
export async function countShownAds({services: {adSlot}}) {
  await jest.advanceTimersByTimeAsync(2 * AD_TIMEOUT_MS);
  return adSlot.shownCount;
}
