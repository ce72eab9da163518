export function useEnrollmentCompletion(): void {}
