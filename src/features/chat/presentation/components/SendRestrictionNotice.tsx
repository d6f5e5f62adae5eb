import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useServices } from '@/services/ServicesContext';

import { joinRoom } from '../../data/membership.repository';
import type { SendRestriction } from '../../domain/sendRestriction';

interface SendRestrictionNoticeProps {
  roomId: string;
  restriction: SendRestriction;
}

/** Replaces the composer, with the next step where there is one. */
export function SendRestrictionNotice({ roomId, restriction }: SendRestrictionNoticeProps) {
  switch (restriction) {
    case 'not-joined':
      return <JoinButton roomId={roomId} />;
    case 'recipient-deleted':
      return (
        <Banner
          icon={MessageCircleOff}
          tone="neutral"
          message="This account was deleted, so this chat is closed."
        />
      );
    case 'direct-chats-off':
      return (
        <Banner
          icon={MessageCircleOff}
          tone="neutral"
          message="You turned direct messages off. Turn them on to write here."
          action={{ label: 'Open Profile', onPress: () => router.dismissTo('/profile') }}
        />
      );
    case 'awaiting-reply':
      return (
        <Banner
          icon={Hourglass}
          tone="secondary"
          title="Waiting for an answer"
          message="You can write again once they reply."
        />
      );
  }
}

function JoinButton({ roomId }: { roomId: string }) {
  const { backend } = useServices();
  const joining = useMutation({ mutationFn: () => joinRoom(backend, roomId) });
  return (
    <Button
      label="Join discussion"
      // The composer replaces the button when the membership arrives.
      isBusy={joining.isPending || joining.isSuccess}
      onPress={joining.mutate}
    />
  );
}
