import { useRecentDirectChats } from './useDirectChats';

export function useHasUnreadDirectChat(): boolean {
  return useRecentDirectChats().unreadChats.length > 0;
}
