export function JoinWithCodeRow() {
  return null;
}
