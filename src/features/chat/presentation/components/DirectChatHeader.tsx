import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { MemberAvatar } from '@/features/members/presentation/components/MemberAvatar';
import { useMemberName } from '@/features/members/presentation/hooks/useProfile';
import { useContentMenu } from '@/features/reports/presentation/hooks/useContentMenu';
import { BAR_MAX_FONT_SCALE, layout, spacing } from '@/theme';

import { ProfileLink } from './ProfileLink';

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: BAR_MAX_FONT_SCALE };

interface DirectChatHeaderProps {
  /** `null` for a deleted account. */
  otherMemberId: string | null;
}

export function DirectChatTitle({ otherMemberId }: DirectChatHeaderProps) {
  const name = useMemberName(otherMemberId);
  return (
    <ProfileLink userId={otherMemberId} style={styles.title}>
      <MemberAvatar userId={otherMemberId} />
      <View style={styles.lines}>
        <Text {...LINE_PROPS} variant="heading">
          {name}
        </Text>
        <Text {...LINE_PROPS} variant="caption" color="textSecondary">
          Direct chat
        </Text>
      </View>
    </ProfileLink>
  );
}

export function DirectChatActions({
  otherMemberId,
  messageActions,
}: DirectChatHeaderProps & { messageActions: SheetAction[] }) {
  const name = useMemberName(otherMemberId);
  const { openMenu, menu } = useContentMenu();
  // A deleted account can be neither viewed, reported nor blocked, so its chat has a plain menu.
  const [isPlainMenuOpen, setIsPlainMenuOpen] = useState(false);

  function openChatMenu() {
    if (otherMemberId === null) return setIsPlainMenuOpen(true);
    const profileAction: SheetAction = {
      label: 'View profile',
      icon: UserRound,
      onPress: () => router.push(`/members/${otherMemberId}`),
    };
    openMenu({
      title: name,
      target: { targetType: 'user', targetId: otherMemberId, parentId: null },
      authorId: otherMemberId,
      actions: [profileAction, ...messageActions],
    });
  }

  if (otherMemberId === null && messageActions.length === 0) return null;
  return (
    <>
      <IconButton icon={Ellipsis} label="Chat options" onPress={openChatMenu} />
      {menu}
      <ActionSheet
        title={name}
        actions={messageActions}
        isOpen={isPlainMenuOpen}
        onClose={() => setIsPlainMenuOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  lines: { flex: 1 },
});
