export function SharingSettings() {
  return null;
}
