export type Notifications = object;

export function createNotifications(): Notifications {
  return {};
}
