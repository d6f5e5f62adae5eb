import { DENOMINATION_LABELS } from '@emmaus/contracts/denomination';
import type { Profile } from '@emmaus/contracts/profile';
import Church from 'lucide-react-native/icons/church';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { BrandGradient } from '@/components/BrandGradient';
import { Card } from '@/components/Card';
import { RoseWindow } from '@/components/RoseWindow';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { BAR_MAX_FONT_SCALE, brand, createThemedStyles, radii, spacing } from '@/theme';

import { formatMemberSince } from '../../domain/membership';

const AVATAR_SIZE = 104;
const WATERMARK_SIZE = 280;

function ProfileFrame({ avatar, children }: { avatar: ReactNode; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card isFlush style={styles.card}>
      <View style={styles.cover}>
        <BrandGradient />
        <View style={styles.watermark}>
          <RoseWindow size={WATERMARK_SIZE} tint={brand.white} opacity={0.14} />
        </View>
      </View>
      <View style={styles.body}>
        <View style={styles.avatar}>{avatar}</View>
        {children}
      </View>
    </Card>
  );
}

export function ProfileCard({ profile }: { profile: Profile }) {
  const styles = useStyles();
  const { id, displayName, photoUrl, denomination, bio } = profile;
  const badges = [
    denomination !== 'undisclosed' && (
      <Badge
        key="denomination"
        label={DENOMINATION_LABELS[denomination]}
        tone="secondary"
        icon={Church}
      />
    ),
    profile.role === 'editor' && (
      <Badge key="role" label="Editor" tone="success" icon={ShieldCheck} />
    ),
    profile.status === 'suspended' && (
      <Badge key="status" label="Suspended" tone="error" icon={ShieldAlert} />
    ),
  ].filter(Boolean);

  return (
    <ProfileFrame
      avatar={<Avatar id={id} name={displayName} photoUrl={photoUrl} size={AVATAR_SIZE} />}
    >
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="title"
          align="center"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {displayName}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {formatMemberSince(profile.createdAt)}
        </Text>
      </View>
      {badges.length > 0 && <View style={styles.badges}>{badges}</View>}
      {!!bio && (
        <View style={styles.bio}>
          <Text variant="excerpt" align="center">
            {bio}
          </Text>
        </View>
      )}
    </ProfileFrame>
  );
}

export function ProfileCardSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <ProfileFrame
        avatar={<Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={radii.pill} />}
      >
        <Skeleton width="45%" height={28} />
        <Skeleton width="60%" />
        <Skeleton width="80%" />
      </ProfileFrame>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderRadius: radii.hero },
  cover: { height: 128, alignItems: 'center', overflow: 'hidden' },
  // Centered on the avatar.
  watermark: { position: 'absolute', bottom: -WATERMARK_SIZE / 2 },
  body: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
  },
  avatar: {
    marginTop: -(AVATAR_SIZE / 2 + spacing.xs),
    padding: spacing.xs,
    backgroundColor: colors.surface,
    borderRadius: radii.pill,
  },
  titles: { alignSelf: 'stretch', gap: 2, overflow: 'hidden' },
  badges: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  bio: {
    alignSelf: 'stretch',
    marginTop: spacing.xs,
    paddingTop: spacing.lg,
    borderTopColor: colors.border,
    borderTopWidth: 1,
    overflow: 'hidden',
  },
}));
