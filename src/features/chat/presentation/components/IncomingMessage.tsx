import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAvatarTone } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { formatClockTime } from '@/core/domain/formatTime';
import { MemberAvatar } from '@/features/members/presentation/components/MemberAvatar';
import { useMemberName } from '@/features/members/presentation/hooks/useProfile';
import { fonts, spacing, tones } from '@/theme';

import { ErasedMessageBubble, MessageBubble } from './MessageBubble';
import { ProfileLink } from './ProfileLink';
import type { TimelineRow } from '../../domain/timeline';

const AVATAR_SIZE = 32;

interface IncomingMessageProps {
  row: TimelineRow;
  /** Fills the margin beside the bubble. */
  accessory: ReactNode;
  onOpenMenu: () => void;
}

export function IncomingMessage({ row, accessory, onOpenMenu }: IncomingMessageProps) {
  const { senderId, text, isFirstInGroup } = row;
  const senderName = useMemberName(senderId);
  const nameColor = tones[senderId ? getAvatarTone(senderId) : 'neutral'].foreground;
  return (
    <>
      {isFirstInGroup && (
        <View style={styles.byline}>
          <ProfileLink userId={senderId} style={styles.nameLink}>
            <Text variant="caption" color={nameColor} numberOfLines={1} style={styles.name}>
              {senderName}
            </Text>
          </ProfileLink>
          <Text variant="caption" color="textSecondary" style={styles.time}>
            {`· ${formatClockTime(row.sentAt)}`}
          </Text>
        </View>
      )}
      <View style={styles.line}>
        <View style={styles.avatar}>
          {isFirstInGroup && (
            // Screen readers reach the profile through the name.
            <ProfileLink userId={senderId} aria-hidden tabIndex={-1}>
              <MemberAvatar userId={senderId} size={AVATAR_SIZE} />
            </ProfileLink>
          )}
        </View>
        {row.isErased ? (
          <ErasedMessageBubble />
        ) : (
          <MessageBubble
            text={text}
            variant="incoming"
            isFirstInGroup={isFirstInGroup}
            label={`${senderName}: ${text}`}
            onPress={onOpenMenu}
            onLongPress={onOpenMenu}
          />
        )}
        {accessory}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  byline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginStart: AVATAR_SIZE + spacing.md,
  },
  nameLink: { flexShrink: 1, paddingVertical: spacing.xs },
  name: { fontFamily: fonts.bold },
  time: { flexShrink: 0 },
  line: { flexDirection: 'row', alignItems: 'flex-end' },
  avatar: { width: AVATAR_SIZE, marginEnd: spacing.sm },
});
