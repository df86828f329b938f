export type Appearance = object;

export function createAppearance(): Appearance {
  return {};
}
