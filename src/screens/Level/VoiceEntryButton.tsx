export function VoiceEntryButton(_props: { nodeId: string; onConfirm: (title: string) => void }): null {
  return null;
}
