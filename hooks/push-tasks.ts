export function usePushTasks(): void {}
