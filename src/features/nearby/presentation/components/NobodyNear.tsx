import type { Position } from '@emmaus/contracts/geo';
import { SEARCH_RADII_KM, type SearchRadiusKm } from '@emmaus/contracts/nearby';
import { router } from 'expo-router';
import Church from 'lucide-react-native/icons/church';
import Footprints from 'lucide-react-native/icons/footprints';
import UsersRound from 'lucide-react-native/icons/users-round';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { useCuratedRows } from '@/features/content/presentation/hooks/useCuratedRows';
import { formatCity } from '@/features/meetups/domain/groups';
import { spacing } from '@/theme';

import { DistanceRow } from './DistanceRow';
import { listNearest } from '../../domain/nearest';

const SUGGESTION_COUNT = 3;

const SUGGESTION_LISTS = {
  churches: { title: 'Nearest churches', icon: Church, tone: 'secondary', path: '/churches' },
  meetupGroups: { title: 'Nearest groups', icon: UsersRound, tone: 'primary', path: '/meet' },
} as const;

interface NobodyNearProps {
  origin: Position;
  radiusKm: SearchRadiusKm;
  onChangeRadius: (radiusKm: SearchRadiusKm) => void;
}

export function NobodyNear({ origin, radiusKm, onChangeRadius }: NobodyNearProps) {
  const widerRadiusKm = SEARCH_RADII_KM.find((candidate) => candidate > radiusKm);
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
      <Suggestions collection="churches" origin={origin} />
      <Suggestions collection="meetupGroups" origin={origin} />
    </View>
  );
}

interface SuggestionsProps {
  collection: keyof typeof SUGGESTION_LISTS;
  origin: Position;
}

function Suggestions({ collection, origin }: SuggestionsProps) {
  const { title, icon, tone, path } = SUGGESTION_LISTS[collection];
  const nearestRows = listNearest(useCuratedRows(collection) ?? [], origin, SUGGESTION_COUNT);
  if (nearestRows.length === 0) return null;
  return (
    <ListGroup title={title}>
      {nearestRows.map(({ id, name, city, countryCode, distanceKm }) => (
        <DistanceRow
          key={id}
          icon={icon}
          tone={tone}
          title={name}
          subtitle={formatCity({ city, countryCode })}
          distanceKm={distanceKm}
          onPress={() => router.push(`${path}/${id}`)}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md },
});
