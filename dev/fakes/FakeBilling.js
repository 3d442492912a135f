import {FakeEmitter} from './FakeEmitter';

const PURCHASE_KEY = 'purchase';
const RECEIPT_KEY = 'receipt';

async function readFlag(storage, key) {
  const values = await storage.getMany([key]);
  return values[key] === 'true';
}

/**
 * A store that charges nothing. accountStorage holds the account's purchase, and
 * deviceStorage the device's receipt, which a restore brings up to date.
 */
export class FakeBilling extends FakeEmitter {
  isAvailable = true;
  isOnline = true;
  /** @type {'owned' | 'cancelled' | 'pending' | 'offline'} */
  outcome = 'owned';

  constructor(deviceStorage, {accountStorage = deviceStorage, network} = {}) {
    super();
    this.deviceStorage = deviceStorage;
    this.accountStorage = accountStorage;
    network?.subscribe(isOnline => {
      this.isOnline = isOnline;
    });
  }

  async getPrice() {
    this.assertReachable();
    return '$4.99';
  }

  async buy() {
    this.assertReachable();
    if (this.outcome === 'owned') {
      await this.writePurchase(true);
    }
    return {...(await this.checkOwnership()), outcome: this.outcome};
  }

  async restore() {
    this.assertReachable();
    await this.writeReceipt(await readFlag(this.accountStorage, PURCHASE_KEY));
    return this.checkOwnership();
  }

  async checkOwnership() {
    this.assertReachable();
    return {
      plusOwned: await readFlag(this.deviceStorage, RECEIPT_KEY),
      verifiedAt: new Date().toISOString(),
    };
  }

  // The methods below are not part of the Billing interface.

  async approvePurchase() {
    await this.writePurchase(true);
    this.emitValue();
  }

  async refundPurchase() {
    await this.writePurchase(false);
    this.emitValue();
  }

  async writePurchase(isOwned) {
    await this.accountStorage.setMany({[PURCHASE_KEY]: String(isOwned)});
    await this.writeReceipt(isOwned);
  }

  writeReceipt(isOwned) {
    return this.deviceStorage.setMany({[RECEIPT_KEY]: String(isOwned)});
  }

  assertReachable() {
    if (!this.isOnline || this.outcome === 'offline') {
      throw Object.assign(new Error('The fake store is offline.'), {
        code: 'store_unreachable',
      });
    }
  }
}
