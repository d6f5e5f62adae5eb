import { DENOMINATION_LABELS } from '@emmaus/contracts/denomination';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import type { Member } from '@/features/auth/domain/account';
import { spacing } from '@/theme';

import { CoverCard } from './CoverCard';

export function OwnProfileCard({ member }: { member: Member }) {
  const editButton = member.status === 'active' && (
    <Button
      label="Edit profile"
      icon={Pencil}
      variant="secondary"
      isCompact
      onPress={() => router.push('/settings/profile')}
    />
  );
  return (
    <CoverCard member={member} action={editButton}>
      <Text role="heading" variant="heading">
        {member.displayName}
      </Text>
      {!!member.bio && (
        <Text variant="bodySmall" color="textSecondary">
          {member.bio}
        </Text>
      )}
      <View style={styles.badges}>
        {member.role === 'editor' && <Badge label="Editor" tone="success" icon={ShieldCheck} />}
        {member.denomination !== 'undisclosed' && (
          <Badge label={DENOMINATION_LABELS[member.denomination]} tone="secondary" />
        )}
        <Badge label={`Joined ${format(member.createdAt, 'MMM yyyy')}`} />
      </View>
    </CoverCard>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
});
