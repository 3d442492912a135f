/** The AdSlot whose only ad is a bundled card for Plus. It contacts no ad vendor. */
export class PlusCardAdSlot {
  price = null;
  listener = null;

  constructor(billing) {
    this.billing = billing;
  }

  /** @returns {Promise<'loaded' | 'failed' | 'none'>} */
  async load() {
    if (!this.billing.isAvailable) {
      return 'none';
    }
    try {
      this.price = await this.billing.getPrice();
      return 'loaded';
    } catch {
      return 'failed';
    }
  }

  /** @returns {Promise<'shown' | 'failed' | 'none'>} */
  async show() {
    if (!this.price) {
      return 'none';
    }
    if (!this.listener) {
      return 'failed';
    }
    this.listener({price: this.price});
    return 'shown';
  }

  /** Sets the one listener that draws the card. */
  subscribe(listener) {
    this.listener = listener;
    return () => {
      this.listener = null;
    };
  }
}
