export function NoteBadge() {
  return null;
}
