export function ProgramsScreen() {
  return null;
}
