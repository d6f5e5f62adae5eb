import { getTalkState, type LiveTalk, type LiveTalkState } from '@emmaus/contracts/liveTalks';
import { useSyncExternalStore } from 'react';

import { useServices } from '@/services/ServicesContext';

/** Follows the phone's clock, so a talk shows as live without waiting for the scheduled function. */
export function useTalkState(talk: LiveTalk): LiveTalkState {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, () => getTalkState(talk, clock.getTime()));
}
