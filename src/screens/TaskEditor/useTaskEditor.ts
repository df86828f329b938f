export function useTaskEditor(): (taskId: string) => void {
  return () => undefined;
}
