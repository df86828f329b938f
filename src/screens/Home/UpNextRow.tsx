export function UpNextRow(): null {
  return null;
}
