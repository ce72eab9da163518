export function BlockedMembersScreen() {
  return null;
}
