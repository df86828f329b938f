export function useLanguageSwitch(): void {}
