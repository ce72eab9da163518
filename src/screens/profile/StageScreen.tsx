export function StageScreen() {
  return null;
}
