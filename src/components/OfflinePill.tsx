export function OfflinePill(): null {
  return null;
}
