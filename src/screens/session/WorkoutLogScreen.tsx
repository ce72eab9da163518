export function WorkoutLogScreen() {
  return null;
}
