export function usePremiumNotices(): void {}
