async function rejectRequest() {
  throw new Error('Billing is not available on this platform.');
}

/** Billing on Android, where Google Play is reachable only through its library. */
export const unavailableBilling = {
  isAvailable: false,
  getPrice: rejectRequest,
  buy: rejectRequest,
  restore: rejectRequest,
  checkOwnership: rejectRequest,
  subscribe: () => () => {},
};
