export function JoinListButton(): null {
  return null;
}
