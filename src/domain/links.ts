export type AppLink = { kind: 'task'; taskId: string } | { kind: 'join'; code: string };

const APP_LINK = /^stepwell:\/\/(task|join)\/([\w-]+)/;

export function getTaskUrl(taskId: string): string {
  return `stepwell://task/${taskId}`;
}

export function getInviteUrl(code: string): string {
  return `stepwell://join/${code}`;
}

/** Returns null for a `url` that is neither a task link nor an invite link. */
export function parseAppLink(url: string): AppLink | null {
  const [, kind, value] = APP_LINK.exec(url) ?? [];
  if (!value) return null;
  return kind === 'task' ? { kind: 'task', taskId: value } : { kind: 'join', code: value };
}
