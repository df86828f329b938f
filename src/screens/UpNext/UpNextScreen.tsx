export function UpNextScreen(): null {
  return null;
}
