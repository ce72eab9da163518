export function usePlanScheduling(): void {}
