export type Widget = object;

export function createWidget(): Widget {
  return {};
}
