import type { Church } from '@emmaus/contracts/curated/collections';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Navigation from 'lucide-react-native/icons/navigation';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { openWebLink } from '@/core/presentation/openWebLink';
import { spacing } from '@/theme';

import { openDirections } from '../churchLinks';

export function ChurchActions({ church, isCompact }: { church: Church; isCompact?: boolean }) {
  const { website } = church;
  return (
    <View style={styles.row}>
      <Button
        label="Directions"
        icon={Navigation}
        variant={isCompact ? 'secondary' : 'primary'}
        isCompact={isCompact}
        onPress={() => openDirections(church)}
        style={styles.button}
      />
      {website && (
        <Button
          label="Website"
          icon={ExternalLink}
          variant="secondary"
          isCompact={isCompact}
          onPress={() => openWebLink(website)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
