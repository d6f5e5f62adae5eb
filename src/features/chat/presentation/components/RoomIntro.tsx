import { getOtherMemberId, type DirectChat, type Room } from '@emmaus/contracts/chat';
import Eye from 'lucide-react-native/icons/eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { Note } from '@/components/Note';
import { Text } from '@/components/Text';
import { useMember } from '@/features/auth/presentation/hooks/useAccount';
import { MemberAvatar } from '@/features/members/presentation/components/MemberAvatar';
import { useMemberName } from '@/features/members/presentation/hooks/useProfile';
import { createThemedStyles, radii, spacing } from '@/theme';

import { DiscussionTile } from './DiscussionTile';

const MARK_SIZE = 64;

/** Stands before a room's first message, and says who can read what is written there. */
export function RoomIntro({ room }: { room: Room }) {
  const styles = useStyles();
  if (room.kind === 'direct') return <DirectChatIntro chat={room} />;
  return (
    <View style={styles.intro}>
      <DiscussionTile roomId={room.id} size={MARK_SIZE} />
      <Text variant="heading" align="center" style={styles.text}>
        {room.title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.text}>
        {room.topic}
      </Text>
      <View style={styles.note}>
        <Note icon={Eye}>Every member can read this discussion. Nobody sees who has joined.</Note>
      </View>
    </View>
  );
}

function DirectChatIntro({ chat }: { chat: DirectChat }) {
  const styles = useStyles();
  const otherMemberId = getOtherMemberId(chat, useMember().id);
  const name = useMemberName(otherMemberId);
  return (
    <View style={styles.intro}>
      <MemberAvatar userId={otherMemberId} size={MARK_SIZE} />
      <Text variant="heading" align="center" style={styles.text}>
        {name}
      </Text>
      <View style={styles.note}>
        <Note icon={ShieldCheck} iconColor="success">
          This chat is between you two. Editors see a message only if it is reported.
        </Note>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  intro: {
    width: '100%',
    maxWidth: 320,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  text: { alignSelf: 'stretch', overflow: 'hidden' },
  note: {
    maxWidth: '100%',
    marginTop: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.control,
  },
}));
