export function createCloudServices() {
  return {};
}
