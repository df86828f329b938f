export function useRefreshControl(): undefined {
  return undefined;
}
