import {reaction} from 'mobx';
import {addDisposer, flow} from 'mobx-state-tree';
import {DAY_MS} from '../utils/time';
import {Base} from './models/Base';

/** Exceeds the 2 s that a link can take to arrive after the app opens. */
export const AD_DELAY_MS = 2500;
/** An ad that is not loaded this long after the app opens is dropped. */
export const AD_TIMEOUT_MS = 8000;

const MIN_OPEN_DAYS = 3;
const USAGE_KEY = 'usage';
/** Its times are epoch milliseconds. */
const INITIAL_USAGE = {
  firstOpenAt: null,
  lastOpenDayAt: null,
  openDays: 0,
  lastAdShownAt: null,
};

function isValidUsage(usage) {
  return (
    Number.isInteger(usage?.openDays) &&
    Number.isInteger(usage.lastOpenDayAt) &&
    (usage.lastAdShownAt === null || Number.isInteger(usage.lastAdShownAt))
  );
}

function getLocalDayStart(timestamp) {
  return new Date(timestamp).setHours(0, 0, 0, 0);
}

/** The usage record, and the ad that may follow an app open. */
export const Ads = Base.named('Ads')
  .volatile(() => ({
    usage: INITIAL_USAGE,
    /** {canShowAd()} while the screens are mounted, otherwise null. */
    host: null,
  }))
  .views(self => ({
    /** Once true, this app open gets no ad. */
    get isSuppressed() {
      const {device, editor, eraser, links, plus} = self.root;
      return (
        !device.isForeground ||
        links.wasOpenedByLink ||
        editor.isOpen ||
        eraser.lastWipe !== null ||
        plus.isBusy
      );
    },

    isEligible() {
      const {openDays, lastAdShownAt} = self.usage;
      const hasRecentAd =
        lastAdShownAt !== null &&
        self.services.clock.now() - lastAdShownAt < DAY_MS;
      return (
        openDays >= MIN_OPEN_DAYS && !hasRecentAd && !self.root.plus.isOwned
      );
    },
  }))
  .actions(self => {
    const {adSlot, clock} = self.services;
    /** The {timerIds} of the scheduled or loading ad; null once it is cancelled. */
    let activeAttempt = null;

    /** Counts only later days, so that a clock set back counts no day twice. */
    function recordOpenDay() {
      const {firstOpenAt, lastOpenDayAt, openDays} = self.usage;
      const now = clock.now();
      if (
        lastOpenDayAt === null ||
        getLocalDayStart(now) > getLocalDayStart(lastOpenDayAt)
      ) {
        self.updateUsage({
          firstOpenAt: firstOpenAt ?? now,
          lastOpenDayAt: now,
          openDays: openDays + 1,
        });
      }
    }

    async function loadAndShowAd() {
      const attempt = activeAttempt;
      const loadResult = await adSlot.load({isPersonalized: false});
      const canShowAd =
        loadResult === 'loaded' &&
        attempt === activeAttempt &&
        self.isEligible() &&
        self.host?.canShowAd();
      if (canShowAd && (await adSlot.show()) === 'shown') {
        self.updateUsage({lastAdShownAt: clock.now()});
      }
    }

    function cancelAttempt() {
      activeAttempt?.timerIds.forEach(timerId => clearTimeout(timerId));
      activeAttempt = null;
    }

    function handleAppOpen() {
      recordOpenDay();
      if (self.isEligible() && !self.isSuppressed) {
        activeAttempt = {
          timerIds: [
            setTimeout(loadAndShowAd, AD_DELAY_MS),
            setTimeout(cancelAttempt, AD_TIMEOUT_MS),
          ],
        };
      }
    }

    return {
      startSchedule: flow(function* () {
        const {database, device} = self.root;
        const usage = yield database.readValue(USAGE_KEY);
        if (isValidUsage(usage)) {
          self.usage = usage;
        }
        addDisposer(self, cancelAttempt);
        addDisposer(
          self,
          reaction(
            () => self.isSuppressed,
            isSuppressed => isSuppressed && cancelAttempt(),
          ),
        );
        device.addForegroundListener(handleAppOpen);
        if (device.isForeground) {
          handleAppOpen();
        }
      }),

      updateUsage(fields) {
        self.usage = {...self.usage, ...fields};
        self.root.database.setValue(USAGE_KEY, self.usage);
      },

      setHost(host) {
        self.host = host;
      },
    };
  });
