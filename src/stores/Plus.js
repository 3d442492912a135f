import {addDisposer, flow} from 'mobx-state-tree';
import {Base} from './models/Base';

const ENTITLEMENT_KEY = 'entitlement';

/** The Plus entitlement and the requests to the app store. */
export const Plus = Base.named('Plus')
  .volatile(() => ({
    /** {plusOwned, verifiedAt, source}; null until Plus is first owned. */
    entitlement: null,
    price: null,
    isPriceLoading: false,
    /** @type {'purchase' | 'restore' | null} */
    activeRequest: null,
    /** @type {'cancelled' | 'pending' | 'nothingToRestore' | 'unreachable' | null} */
    notice: null,
  }))
  .views(self => ({
    get isOwned() {
      return self.entitlement?.plusOwned === true;
    },

    get isBusy() {
      return self.activeRequest !== null;
    },
  }))
  .actions(self => {
    const {billing} = self.services;

    /** Runs one request at a time. sendRequest resolves to the notice to show. */
    const runRequest = flow(function* (requestType, sendRequest) {
      if (self.isBusy) {
        return;
      }
      self.activeRequest = requestType;
      self.notice = null;
      try {
        self.notice = yield sendRequest();
      } catch (error) {
        self.notice = error.code === 'cancelled' ? null : 'unreachable';
      }
      self.activeRequest = null;
    });

    return {
      loadState: flow(function* () {
        self.entitlement = yield self.root.database.readValue(ENTITLEMENT_KEY);
      }),

      startBilling() {
        addDisposer(self, billing.subscribe(self.refreshOwnership));
        self.root.device.addForegroundListener(self.refreshOwnership);
        self.refreshOwnership();
      },

      saveEntitlement({plusOwned, verifiedAt}, source) {
        if (plusOwned !== self.isOwned) {
          self.entitlement = {plusOwned, verifiedAt, source};
          self.notice = null;
          self.root.database.setValue(ENTITLEMENT_KEY, self.entitlement);
        }
      },

      /** Applies approvals and refunds. A failed or outdated check changes nothing. */
      async refreshOwnership() {
        const previousEntitlement = self.entitlement;
        const ownership = await billing.checkOwnership().catch(() => null);
        if (ownership && self.entitlement === previousEntitlement) {
          self.saveEntitlement(ownership, 'restore');
        }
      },

      loadPrice: flow(function* () {
        if (self.notice !== 'pending') {
          self.notice = null;
        }
        self.isPriceLoading = true;
        try {
          self.price = yield billing.getPrice();
        } catch {
          self.notice ??= 'unreachable';
        }
        self.isPriceLoading = false;
      }),

      buyPlus() {
        return runRequest('purchase', async () => {
          const purchase = await billing.buy();
          if (!purchase.plusOwned) {
            return purchase.outcome;
          }
          self.saveEntitlement(purchase, 'purchase');
          return null;
        });
      },

      restorePurchases() {
        return runRequest('restore', async () => {
          const ownership = await billing.restore();
          self.saveEntitlement(ownership, 'restore');
          return ownership.plusOwned ? null : 'nothingToRestore';
        });
      },
    };
  });
