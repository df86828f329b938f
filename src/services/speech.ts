export type Speech = object;

export function createSpeech(): Speech {
  return {};
}
