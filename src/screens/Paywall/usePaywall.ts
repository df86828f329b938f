export function usePaywall(): (reason: { kind: 'voice' }) => Promise<boolean> {
  return () => Promise.resolve(true);
}
