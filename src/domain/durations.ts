/** The whole minutes that the app shows for `durationSec`, rounded half up. */
export function getDisplayMinutes(durationSec: number): number {
  return Math.round(durationSec / 60);
}

export function formatMinutes(durationSec: number): string {
  return `${getDisplayMinutes(durationSec)} min`;
}

/** Formats `totalSec` as mm:ss, rounding down. A negative value gives 00:00. */
export function formatTimer(totalSec: number): string {
  const wholeSec = Math.max(0, Math.floor(totalSec));
  return [Math.floor(wholeSec / 60), wholeSec % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
