import type { Position } from '@emmaus/contracts/geo';
import { SEARCH_RADII_KM, type SearchRadiusKm } from '@emmaus/contracts/nearby';
import { router } from 'expo-router';
import Church from 'lucide-react-native/icons/church';
import Footprints from 'lucide-react-native/icons/footprints';
import UsersRound from 'lucide-react-native/icons/users-round';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useCuratedRows } from '@/features/content/presentation/hooks/useCuratedRows';
import { formatCity } from '@/features/meetups/domain/groups';
import { spacing } from '@/theme';

import { DistanceRow } from './DistanceRow';
import { listNearest } from '../../domain/nearest';

const SUGGESTION_COUNT = 3;

interface NobodyNearProps {
  origin: Position;
  radiusKm: SearchRadiusKm;
  onChangeRadius: (radiusKm: SearchRadiusKm) => void;
}

export function NobodyNear({ origin, radiusKm, onChangeRadius }: NobodyNearProps) {
  const widerRadiusKm = SEARCH_RADII_KM.find((candidate) => candidate > radiusKm);
  const churches = listNearest(useCuratedRows('churches') ?? [], origin, SUGGESTION_COUNT);
  const groups = listNearest(useCuratedRows('meetupGroups') ?? [], origin, SUGGESTION_COUNT);
  return (
    <View style={styles.sections}>
      <EmptyState
        icon={Footprints}
        title={`Nobody within ${radiusKm} km yet`}
        message="Many members keep their area private. You may meet them at a church or a group."
        action={
          widerRadiusKm && {
            label: `Look within ${widerRadiusKm} km`,
            onPress: () => onChangeRadius(widerRadiusKm),
          }
        }
      />
      {churches.length > 0 && (
        <ListGroup title="Nearest churches">
          {churches.map((church) => (
            <DistanceRow
              key={church.id}
              icon={Church}
              title={church.name}
              subtitle={formatCity(church)}
              distanceKm={church.distanceKm}
              onPress={() => router.push(`/churches/${church.id}`)}
            />
          ))}
        </ListGroup>
      )}
      {/* No distance is shown, because most groups have only the position of their city. */}
      {groups.length > 0 && (
        <ListGroup title="Nearest groups">
          {groups.map((group) => (
            <ListRow
              key={group.id}
              icon={UsersRound}
              tone="primary"
              title={group.name}
              subtitle={formatCity(group)}
              onPress={() => router.push(`/meet/${group.id}`)}
            />
          ))}
        </ListGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md },
});
