import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { BrandGradient } from '@/components/BrandGradient';
import { Card } from '@/components/Card';
import { RoseWindow } from '@/components/RoseWindow';
import type { Member } from '@/features/auth/domain/account';
import { brand, createThemedStyles, radii, spacing } from '@/theme';

const AVATAR_SIZE = 80;
const RING_WIDTH = 4;

interface CoverCardProps {
  /** Without one, the avatar is a silhouette. */
  member?: Member;
  /** A button beside the avatar. */
  action?: ReactNode;
  children: ReactNode;
}

/** A card with the brand gradient as its cover, and an avatar that overlaps it. */
export function CoverCard({ member, action, children }: CoverCardProps) {
  const styles = useStyles();
  return (
    <Card isFlush style={styles.card}>
      <View style={styles.cover}>
        <BrandGradient />
        <View style={styles.watermark}>
          <RoseWindow size={200} tint={brand.white} opacity={0.14} />
        </View>
      </View>
      <View style={styles.body}>
        <View style={styles.avatarRow}>
          <View style={styles.avatarRing}>
            <Avatar
              id={member?.id ?? ''}
              name={member?.displayName}
              photoUrl={member?.photoUrl}
              size={AVATAR_SIZE}
            />
          </View>
          {action && <View style={styles.action}>{action}</View>}
        </View>
        {children}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderRadius: radii.hero },
  cover: { height: 84, overflow: 'hidden' },
  watermark: { position: 'absolute', top: -58, right: -36 },
  body: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  avatarRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  avatarRing: {
    marginTop: -spacing.xxxl,
    marginLeft: -RING_WIDTH,
    padding: RING_WIDTH,
    backgroundColor: colors.surface,
    borderRadius: radii.pill,
  },
  action: { flexShrink: 1, marginTop: spacing.md },
}));
