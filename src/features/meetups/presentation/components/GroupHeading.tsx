import type { MeetupGroup } from '@emmaus/contracts/curated/collections';
import UsersRound from 'lucide-react-native/icons/users-round';
import { StyleSheet, View } from 'react-native';

import { getAvatarTone } from '@/components/Avatar';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { useHasLargeText } from '@/components/useHasLargeText';
import { spacing } from '@/theme';

import { formatCity } from '../../domain/groups';

export function GroupHeading({ group }: { group: MeetupGroup }) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.heading}>
      {!hasLargeText && <IconTile icon={UsersRound} tone={getAvatarTone(group.id)} />}
      <View style={styles.titles}>
        <Text variant="subheading">{group.name}</Text>
        <Text variant="caption" color="textSecondary">
          {formatCity(group)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
