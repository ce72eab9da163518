export function ProgramDetailScreen() {
  return null;
}
