export function useAbandonedPlaybackLogs(): void {}
