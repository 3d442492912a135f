export function JoinInviteScreen() {
  return null;
}
