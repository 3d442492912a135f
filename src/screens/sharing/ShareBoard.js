export function ShareBoardScreen() {
  return null;
}
