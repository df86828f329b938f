export type BackgroundTasks = object;

export function createBackgroundTasks(): BackgroundTasks {
  return {};
}
