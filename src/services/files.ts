export type Files = object;

export function createFiles(): Files {
  return {};
}
