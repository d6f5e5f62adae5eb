import type { LiveTalk } from '@emmaus/contracts/liveTalks';
import { useCallback, useEffect } from 'react';

import { useLiveList } from '@/core/presentation/hooks/useLiveList';
import { useNow } from '@/core/presentation/hooks/useNow';
import { useIsMemberVisible } from '@/features/members/presentation/hooks/useIsMemberVisible';
import { useServices } from '@/services/ServicesContext';

import { useRecheckReminders } from './useReminderPruning';
import { createActiveTalksSource } from '../../data/liveTalk.repository';

const PAGE_SIZE = 6;

/** The next live and scheduled talks of visible hosts, in one room or, with `null`, in all. */
export function useActiveTalks(roomId: string | null): LiveTalk[] {
  const { backend } = useServices();
  const now = useNow();
  const isMemberVisible = useIsMemberVisible();
  const isVisible = useCallback(
    (talk: LiveTalk) => talk.endsAt > now && isMemberVisible(talk.hostId),
    [now, isMemberVisible],
  );
  const { data: talks = [] } = useLiveList({
    createSource: (rowLimit) => createActiveTalksSource(backend, roomId, rowLimit),
    pageSize: PAGE_SIZE,
    isVisible,
  });

  const recheckReminders = useRecheckReminders();
  const joinedTalkIds = talks.map(({ id }) => id).join();
  useEffect(() => recheckReminders(), [joinedTalkIds, recheckReminders]);

  return talks;
}
