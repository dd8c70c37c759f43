export function usePrayerTasks(): void {}
