export function MeasurementFormScreen() {
  return null;
}
