const parameters = new URLSearchParams(location.search);
const deviceName = parameters.get('device') ?? 'phone';

/** The preview's address parameters. docs/development.md describes them. */
export const options = {
  deviceName,
  accountName: parameters.get('account') ?? deviceName,
  link: parameters.get('link'),
  seed: parameters.get('seed'),
  surface: parameters.get('surface'),
};
