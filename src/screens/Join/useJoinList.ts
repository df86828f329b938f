export function useJoinList(): (code?: string) => void {
  return () => undefined;
}
