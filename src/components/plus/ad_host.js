export function AdHost() {
  return null;
}
