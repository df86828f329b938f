export function useSyncNotices(): void {}
