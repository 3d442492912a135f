const parameters = new URLSearchParams(location.search);
const deviceName = parameters.get('device') ?? 'phone';

/** The preview's address parameters. docs/development.md describes them. */
export const options = {
  deviceName,
  accountName: parameters.get('account') ?? deviceName,
  link: parameters.get('link'),
  notifications: parameters.get('notifications'),
  seed: parameters.get('seed'),
  serverUrl: parameters.get('server') ?? 'http://localhost:8000',
  surface: parameters.get('surface'),
};
