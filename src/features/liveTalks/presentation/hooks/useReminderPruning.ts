import { ACTIVE_TALK_STATES } from '@emmaus/contracts/liveTalks';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { useOnForeground } from '@/core/presentation/hooks/useOnForeground';
import { useOptionalMember } from '@/features/auth/presentation/hooks/useAccount';
import { useIsMemberVisible } from '@/features/members/presentation/hooks/useIsMemberVisible';
import { useServices } from '@/services/ServicesContext';

import { useReminderSettings } from './useReminderSettings';
import { fetchTalks, liveTalkKeys } from '../../data/liveTalk.repository';

/** Returns a stable function that a screen calls when it has seen that a talk may be cancelled. */
export function useRecheckReminders(): () => void {
  const queryClient = useQueryClient();
  // Invalidation would reuse a first fetch that is still running, and may predate the change.
  return useCallback(
    () => void queryClient.resetQueries({ queryKey: liveTalkKeys.reminded }),
    [queryClient],
  );
}

/**
 * Removes the reminder of each talk that is ended, cancelled, deleted or hosted across a block. It
 * fetches the talks instead of listening to them, so that it adds no listener to every screen.
 */
export function useReminderPruning(): void {
  const { backend } = useServices();
  const member = useOptionalMember();
  const isMemberVisible = useIsMemberVisible();
  const { reminders, removeReminders } = useReminderSettings();
  const remindedIds = reminders.map(({ liveTalkId }) => liveTalkId);

  const { data: talks } = useQuery({
    queryKey: [...liveTalkKeys.reminded, remindedIds],
    queryFn: () => fetchTalks(backend, remindedIds),
    enabled: member !== null && remindedIds.length > 0,
  });
  useOnForeground(useRecheckReminders());

  useEffect(() => {
    if (!talks) return;
    const activeIds = talks
      .filter((talk) => ACTIVE_TALK_STATES.includes(talk.state) && isMemberVisible(talk.hostId))
      .map((talk) => talk.id);
    const obsoleteIds = remindedIds.filter((id) => !activeIds.includes(id));
    if (obsoleteIds.length > 0) void removeReminders(obsoleteIds);
  }, [talks, remindedIds, isMemberVisible, removeReminders]);
}
