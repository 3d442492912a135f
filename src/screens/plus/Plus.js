export function PlusScreen() {
  return null;
}
