import {CATALOG} from '../../src/theme/catalog';

/** The launcher's icon id, kept in a key-value storage. */
export class FakeAppIcon {
  isChangeDeferred = false;

  constructor(storage) {
    this.storage = storage;
  }

  async getIconId() {
    const {iconId} = await this.storage.getMany(['iconId']);
    return iconId ?? CATALOG.icon[0].id;
  }

  setIconId(iconId) {
    return this.storage.setMany({iconId});
  }
}
