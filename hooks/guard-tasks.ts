export function useGuardTasks(): void {}
