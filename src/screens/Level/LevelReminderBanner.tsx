export function LevelReminderBanner(_props: { nodeId: string }): null {
  return null;
}
