import type { Discussion } from '@emmaus/contracts/chat';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import type { SheetAction } from '@/components/ActionSheet';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/Toast';
import { isolateText } from '@/core/domain/displayText';
import { useIsMemberVisible } from '@/features/members/presentation/hooks/useIsMemberVisible';
import { useProfile } from '@/features/members/presentation/hooks/useProfile';
import { useContentMenu } from '@/features/reports/presentation/hooks/useContentMenu';
import { useServices } from '@/services/ServicesContext';

import { RoomIntro } from './RoomIntro';
import { leaveRoom } from '../../data/membership.repository';

interface DiscussionActionsProps {
  discussion: Discussion;
  hasJoined: boolean;
  /** Added to the menu. */
  messageActions: SheetAction[];
}

/** The buttons in a discussion's header, and the sheets that they open. */
export function DiscussionActions({
  discussion,
  hasJoined,
  messageActions,
}: DiscussionActionsProps) {
  const { backend } = useServices();
  const { openMenu, menu } = useContentMenu();
  const isMemberVisible = useIsMemberVisible();
  const creatorId = isMemberVisible(discussion.creatorId) ? discussion.creatorId : null;
  const { data: creator } = useProfile(creatorId);
  const [isAboutOpen, setIsAboutOpen] = useState(false);
  const leaving = useMutation({
    mutationFn: () => leaveRoom(backend, discussion.id),
    onSuccess: () => showToast('You left the discussion'),
  });

  const aboutAction: SheetAction = {
    label: 'About this discussion',
    description: creator ? `Started by ${isolateText(creator.displayName)}` : undefined,
    icon: Info,
    onPress: () => setIsAboutOpen(true),
  };
  const leaveAction: SheetAction = {
    label: 'Leave discussion',
    description: 'Your messages stay, and you can rejoin',
    icon: LogOut,
    onPress: leaving.mutate,
  };

  function openDiscussionMenu() {
    openMenu({
      title: discussion.title,
      target: { targetType: 'discussion', targetId: discussion.id, parentId: null },
      authorId: creatorId,
      actions: [aboutAction, ...messageActions, ...(hasJoined ? [leaveAction] : [])],
    });
  }

  return (
    <>
      {hasJoined && (
        <IconButton
          icon={CalendarClock}
          label="Schedule live talk"
          onPress={() => router.push(`/schedule-talk?roomId=${discussion.id}`)}
        />
      )}
      <IconButton
        icon={Ellipsis}
        label="Discussion options"
        isBusy={leaving.isPending}
        onPress={openDiscussionMenu}
      />
      {menu}
      <Sheet title="About" isOpen={isAboutOpen} onClose={() => setIsAboutOpen(false)}>
        <RoomIntro room={discussion} />
      </Sheet>
    </>
  );
}
