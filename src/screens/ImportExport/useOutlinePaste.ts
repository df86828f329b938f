export function useOutlinePaste(): (parentNodeId: string, text: string) => Promise<boolean> {
  return () => Promise.resolve(false);
}
