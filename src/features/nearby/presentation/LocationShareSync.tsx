export function LocationShareSync() {
  return null;
}
