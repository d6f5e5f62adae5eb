import type { Position } from '@emmaus/contracts/geo';
import { SEARCH_RADII_KM, type NearbyMember, type SearchRadiusKm } from '@emmaus/contracts/nearby';
import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenList } from '@/components/screen/ScreenList';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { SectionTitle } from '@/components/SectionTitle';
import { SegmentedPicker } from '@/components/SegmentedPicker';
import { getErrorCode } from '@/core/domain/AppError';
import { formatCount } from '@/core/domain/displayText';
import { OfflineNotice } from '@/core/presentation/components/OfflineNotice';
import { QueryFallback } from '@/core/presentation/components/QueryFallback';
import { useIsOnline } from '@/core/presentation/hooks/useIsOnline';
import { showErrorToast } from '@/core/presentation/showErrorToast';
import { spacing } from '@/theme';

import { GatheringLinks } from './GatheringLinks';
import { NearbyMap } from './NearbyMap';
import { NearbyMemberCard } from './NearbyMemberCard';
import { NearbySkeleton } from './NearbySkeleton';
import { NobodyNear } from './NobodyNear';
import { SharingCard } from './SharingCard';
import { useNearbyMembers } from '../hooks/useNearbyMembers';

const RADIUS_OPTIONS = SEARCH_RADII_KM.map((value) => ({ value, label: `${value} km` }));

const openMember = (userId: string) => router.push(`/members/${userId}`);

const renderMember = ({ item }: { item: NearbyMember }) => (
  <NearbyMemberCard member={item} onOpen={openMember} />
);

interface NearbyMemberListProps {
  origin: Position;
  radiusKm: SearchRadiusKm;
  onChangeRadius: (radiusKm: SearchRadiusKm) => void;
  onShareAgain: () => void;
}

export function NearbyMemberList({ onShareAgain, ...searchProps }: NearbyMemberListProps) {
  const { origin, radiusKm, onChangeRadius } = searchProps;
  const isOnline = useIsOnline();
  const search = useNearbyMembers(origin, radiusKm);
  const { members, error, refetch } = search;

  if (getErrorCode(error) === 'sharing-required') {
    return (
      <ScreenScrollView>
        <SharingCard />
        <EmptyState
          icon={EyeOff}
          title="Your area was erased"
          message="That happens when you hide or sign out on another phone. Share it again to see who is near."
          action={{ label: 'Share again', onPress: onShareAgain }}
        />
      </ScreenScrollView>
    );
  }
  return (
    <ScreenList
      data={members}
      keyExtractor={({ userId }) => userId}
      renderItem={renderMember}
      onRefresh={() => refetch({ throwOnError: true }).catch(showErrorToast)}
      header={
        <>
          <SharingCard />
          <SegmentedPicker
            label="Distance"
            options={RADIUS_OPTIONS}
            value={radiusKm}
            onChange={onChangeRadius}
          />
          {members && !isOnline && <OfflineNotice message="This list may be out of date." />}
          {members && members.length > 0 && (
            <>
              <NearbyMap
                circle={{ center: origin, radiusKm }}
                members={members}
                onOpenMember={openMember}
              />
              <SectionTitle>
                {`${search.hasMore ? 'Nearest ' : ''}${formatCount(members.length, 'member')} within ${radiusKm} km`}
              </SectionTitle>
            </>
          )}
        </>
      }
      ListEmptyComponent={
        members ? (
          <NobodyNear {...searchProps} />
        ) : (
          <QueryFallback
            error={error}
            isOffline={!isOnline}
            onRetry={refetch}
            skeleton={<NearbySkeleton />}
          />
        )
      }
      ListFooterComponent={
        members && (
          <View style={styles.footer}>
            {search.canLoadMore && (
              <Button
                label="Show more members"
                variant="secondary"
                isBusy={search.isLoadingMore}
                onPress={search.loadMore}
              />
            )}
            <GatheringLinks />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
