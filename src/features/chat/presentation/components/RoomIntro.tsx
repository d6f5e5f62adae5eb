import { getOtherMemberId, type DirectChat, type Room } from '@emmaus/contracts/chat';
import Eye from 'lucide-react-native/icons/eye';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Note } from '@/components/Note';
import { Text } from '@/components/Text';
import { useMember } from '@/features/auth/presentation/hooks/useAccount';
import { MemberAvatar } from '@/features/members/presentation/components/MemberAvatar';
import { useMemberName } from '@/features/members/presentation/hooks/useProfile';
import { createThemedStyles, radii, spacing } from '@/theme';

import { DiscussionTile } from './DiscussionTile';

const AVATAR_SIZE = 64;

/** Stands before a room's first message. */
export function RoomIntro({ room }: { room: Room }) {
  const styles = useStyles();
  return (
    <View style={styles.intro}>
      <View style={styles.identity}>
        {room.kind === 'direct' ? (
          <OtherMemberIdentity chat={room} />
        ) : (
          <>
            <DiscussionTile roomId={room.id} size={AVATAR_SIZE} />
            <Text variant="heading" align="center" style={styles.text}>
              {room.title}
            </Text>
            <Text color="textSecondary" align="center" style={styles.text}>
              {room.topic}
            </Text>
          </>
        )}
      </View>
      <AudienceNote room={room} />
    </View>
  );
}

export function EmptyRoomIntro({ room }: { room: Room }) {
  const styles = useStyles();
  return (
    <View style={styles.intro}>
      <EmptyState
        icon={MessageCircleHeart}
        title="Be the first to say hello"
        message={room.kind === 'discussion' ? room.topic : 'A few kind words are a good start.'}
      />
      <AudienceNote room={room} />
    </View>
  );
}

function OtherMemberIdentity({ chat }: { chat: DirectChat }) {
  const styles = useStyles();
  const otherMemberId = getOtherMemberId(chat, useMember().id);
  const name = useMemberName(otherMemberId);
  return (
    <>
      <MemberAvatar userId={otherMemberId} size={AVATAR_SIZE} />
      <Text variant="heading" align="center" style={styles.text}>
        {name}
      </Text>
    </>
  );
}

function AudienceNote({ room }: { room: Room }) {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      {room.kind === 'discussion' ? (
        <Note icon={Eye}>
          Every member can read this discussion. Joining doesn’t show your name.
        </Note>
      ) : (
        <Note icon={ShieldCheck} iconColor="success">
          This chat is between you two. Editors see a message only if it is reported.
        </Note>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  intro: { width: '100%', maxWidth: 320, alignSelf: 'center', paddingBottom: spacing.lg },
  identity: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
  text: { alignSelf: 'stretch', overflow: 'hidden' },
  note: { padding: spacing.md, backgroundColor: colors.surfaceMuted, borderRadius: radii.control },
}));
