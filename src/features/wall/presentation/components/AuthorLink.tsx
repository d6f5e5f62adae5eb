import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MemberAvatar } from '@/features/members/presentation/components/MemberAvatar';
import { useMemberName } from '@/features/members/presentation/hooks/useProfile';
import { layout, spacing } from '@/theme';

const AVATAR_GAP = 10;
const COMPACT_AVATAR_SIZE = 32;

/** The distance from the start of a compact link to its name. */
export const COMPACT_NAME_INSET = COMPACT_AVATAR_SIZE + AVATAR_GAP;

interface AuthorLinkProps {
  authorId: string;
  /** Sets `children` beside the name instead of under it. */
  isCompact?: boolean;
  children: ReactNode;
}

/** An avatar and a name that open the member's profile. */
export function AuthorLink({ authorId, isCompact = false, children }: AuthorLinkProps) {
  const name = useMemberName(authorId);
  return (
    <Touchable
      label={null}
      accessibilityHint="Opens their profile"
      onPress={() => router.push(`/members/${authorId}`)}
      style={styles.link}
    >
      <MemberAvatar userId={authorId} size={isCompact ? COMPACT_AVATAR_SIZE : undefined} />
      <View style={[styles.text, isCompact && styles.compactText]}>
        <Text variant={isCompact ? 'label' : 'subheading'} numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flex: 1,
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: AVATAR_GAP,
  },
  text: { flex: 1, alignItems: 'flex-start', paddingRight: spacing.xs },
  compactText: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  name: { maxWidth: '100%' },
});
