export function useHasUnreadDirectChat(): boolean {
  return false;
}
