/** Returns the API address that was set when the bundle was built. */
export function getApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the bundle was built');
  return new URL(apiUrl).origin;
}
