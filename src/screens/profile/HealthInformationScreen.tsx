export function HealthInformationScreen() {
  return null;
}
