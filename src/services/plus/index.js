export function createPlusServices() {
  return {};
}
