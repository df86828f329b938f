export function useRequireAccount(): (message: string) => Promise<boolean> {
  return () => Promise.resolve(false);
}
