import { getOtherMemberId, type Room } from '@emmaus/contracts/chat';
import MessageSquareMore from 'lucide-react-native/icons/message-square-more';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SheetAction } from '@/components/ActionSheet';
import { Screen } from '@/components/screen/Screen';
import { ScreenBody } from '@/components/screen/ScreenBody';
import type { ScreenHeaderProps } from '@/components/screen/ScreenHeader';
import { useGutter } from '@/components/screen/screenLayout';
import { formatCount } from '@/core/domain/displayText';
import { OfflineNotice } from '@/core/presentation/components/OfflineNotice';
import { useMember } from '@/features/auth/presentation/hooks/useAccount';
import { LiveTalkBanner } from '@/features/liveTalks/presentation/components/LiveTalkBanner';
import { spacing } from '@/theme';

import { DirectChatActions, DirectChatTitle } from './DirectChatHeader';
import { DiscussionActions } from './DiscussionActions';

const SELECTION_ACTION = {
  label: 'Choose a message',
  description: 'To copy, delete or report it',
  icon: MessageSquareMore,
};

interface RoomLayoutProps {
  room: Room;
  hasJoined: boolean;
  isOffline: boolean;
  footer: ReactNode;
  /** `null` in a room without messages. */
  onStartSelection: (() => void) | null;
  children: ReactNode;
}

/** The header and the banners above a room's messages. */
export function RoomLayout({
  room,
  hasJoined,
  isOffline,
  footer,
  onStartSelection,
  children,
}: RoomLayoutProps) {
  const member = useMember();
  const gutter = useGutter();
  const messageActions: SheetAction[] = onStartSelection
    ? [{ ...SELECTION_ACTION, onPress: onStartSelection }]
    : [];

  function getHeaderProps(): ScreenHeaderProps {
    if (room.kind === 'discussion') {
      return {
        title: room.title,
        subtitle: formatCount(room.memberCount, 'member'),
        actions: (
          <DiscussionActions
            discussion={room}
            hasJoined={hasJoined}
            messageActions={messageActions}
          />
        ),
      };
    }
    const otherMemberId = getOtherMemberId(room, member.id);
    return {
      title: 'Direct chat',
      titleElement: <DirectChatTitle otherMemberId={otherMemberId} />,
      actions: <DirectChatActions otherMemberId={otherMemberId} messageActions={messageActions} />,
    };
  }

  return (
    <Screen {...getHeaderProps()} footer={footer}>
      <ScreenBody>
        <View style={[styles.banners, { paddingHorizontal: gutter }]}>
          {room.kind === 'discussion' && <LiveTalkBanner roomId={room.id} />}
          {isOffline && <OfflineNotice />}
        </View>
        {children}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm },
});
