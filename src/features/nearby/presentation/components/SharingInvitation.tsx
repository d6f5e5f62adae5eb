import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

import { LocationSharingRow } from './LocationSharingRow';
import { SharingExplanation } from './SharingExplanation';
import { useLocationAccess } from '../hooks/useLocationAccess';
import { useStartSharing } from '../hooks/useStartSharing';

export function SharingInvitation() {
  const { access } = useLocationAccess();
  const start = useStartSharing();
  return (
    <>
      <Card isFlush>
        <LocationSharingRow />
      </Card>
      <View style={styles.introduction}>
        <Text role="heading" variant="heading">
          See who is walking beside you
        </Text>
        <Text color="textSecondary">
          Members who share their area can find each other, at home or on the road.
        </Text>
      </View>
      <SharingExplanation />
      <Button label="Start sharing" icon={MapPin} isBusy={start.isPending} onPress={start.mutate} />
      {access === 'undetermined' && (
        <Text variant="caption" color="textSecondary" align="center">
          Your phone will ask for permission next.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, marginTop: spacing.md, marginBottom: spacing.xs },
});
