export type Network = object;

export function createNetwork(): Network {
  return {};
}
