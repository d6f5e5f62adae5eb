import { ACTIVE_TALK_STATES, type LiveTalk } from '@emmaus/contracts/liveTalks';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { showToast } from '@/components/Toast';
import { useMember } from '@/features/auth/presentation/hooks/useAccount';
import { useServices } from '@/services/ServicesContext';

import { cancelLiveTalk } from '../../data/liveTalk.repository';
import { useTalkState } from '../hooks/useTalkState';

export function TalkActions({ talk }: { talk: LiveTalk }) {
  const { backend } = useServices();
  const member = useMember();
  const state = useTalkState(talk);
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useMutation({
    mutationFn: () => cancelLiveTalk(backend, talk.id),
    onSuccess() {
      setIsConfirming(false);
      showToast('Your live talk is canceled.');
    },
  });

  return (
    <>
      <Button
        isCompact
        icon={MessagesSquare}
        label={state === 'live' ? 'Join the talk' : 'Open the discussion'}
        variant={state === 'live' ? 'primary' : 'secondary'}
        onPress={() => router.push(`/rooms/${talk.roomId}`)}
      />
      {talk.hostId === member.id && ACTIVE_TALK_STATES.includes(state) && (
        <Button
          isCompact
          label="Cancel live talk"
          variant="destructive"
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmDialog
        title="Cancel this live talk?"
        message="It leaves the discussion and Home, and your post will show it as canceled. This can’t be undone."
        confirmLabel="Cancel the talk"
        cancelLabel="Keep it"
        isOpen={isConfirming}
        isBusy={cancellation.isPending}
        onConfirm={cancellation.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
