export function SyncIssuesScreen() {
  return null;
}
