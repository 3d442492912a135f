/** The keychain's one secret, kept in a key-value storage. */
export class FakeKeychain {
  constructor(storage) {
    this.storage = storage;
  }

  async readSecret() {
    const {secret} = await this.storage.getMany(['secret']);
    return secret;
  }

  writeSecret(secret) {
    return this.storage.setMany({secret});
  }
}
