/** Returns the root component of the stand-in Home Screen. */
export function createHomeScreen() {
  return () => null;
}
