import { formatDistance } from '@emmaus/contracts/geo';
import type { NearbyMember } from '@emmaus/contracts/nearby';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Sheet } from '@/components/Sheet';
import { formatCount } from '@/core/domain/displayText';
import type { MapCircle } from '@/features/map/domain/map.types';
import { AppMap } from '@/features/map/presentation/components/AppMap';
import { MemberAvatar } from '@/features/members/presentation/components/MemberAvatar';
import { spacing } from '@/theme';

import { NearbyMemberCard } from './NearbyMemberCard';

export const NEARBY_MAP_HEIGHT = 240;

function createPin(member: NearbyMember) {
  const { userId, lat, lng, distanceKm } = member;
  return {
    id: userId,
    position: { lat, lng },
    label: `Member ${formatDistance(distanceKm)} away`,
    member,
  };
}

const renderPin = ({ id }: { id: string }) => <MemberAvatar userId={id} size={32} />;

interface NearbyMapProps {
  circle: MapCircle;
  members: NearbyMember[];
  onOpenMember: (userId: string) => void;
}

export function NearbyMap({ circle, members, onOpenMember }: NearbyMapProps) {
  const pins = useMemo(() => members.map(createPin), [members]);
  // Kept apart from `isSheetOpen`, so that the rows stay while the sheet slides out.
  const [clusterMembers, setClusterMembers] = useState<NearbyMember[]>([]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openClusterMember(userId: string) {
    setIsSheetOpen(false);
    onOpenMember(userId);
  }

  return (
    <>
      <AppMap
        label="Map of members near you"
        height={NEARBY_MAP_HEIGHT}
        circle={circle}
        focus={{ positions: [circle.center, ...members] }}
        pins={pins}
        renderPin={renderPin}
        hasApproximatePins
        onPinPress={({ id }) => onOpenMember(id)}
        onClusterPress={(clusterPins) => {
          setClusterMembers(clusterPins.map(({ member }) => member));
          setIsSheetOpen(true);
        }}
      />
      <Sheet
        title={`${formatCount(clusterMembers.length, 'member')} in this area`}
        isOpen={isSheetOpen}
        isScrollable={false}
        onClose={() => setIsSheetOpen(false)}
      >
        <FlatList
          data={clusterMembers}
          keyExtractor={({ userId }) => userId}
          renderItem={({ item }) => <NearbyMemberCard member={item} onOpen={openClusterMember} />}
          contentContainerStyle={styles.rows}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.md },
});
