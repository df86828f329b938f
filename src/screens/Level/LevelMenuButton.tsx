export function LevelMenuButton(_props: { nodeId: string }): null {
  return null;
}
