import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useMemo, useState } from 'react';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { ScreenList } from '@/components/screen/ScreenList';
import { SearchField } from '@/components/SearchField';
import { SectionTitle } from '@/components/SectionTitle';
import { SelectChip } from '@/components/SelectChip';
import { SkeletonCards } from '@/components/Skeleton';
import { formatCount } from '@/core/domain/displayText';
import { NoMatches } from '@/core/presentation/components/NoMatches';
import { useCuratedRefresh } from '@/features/content/presentation/hooks/useCuratedSync';
import { useDevicePosition } from '@/features/nearby/presentation/hooks/useDevicePosition';

import { listCountryOptions, searchGroups, sortGroups } from '../../domain/groups';
import { GroupCard } from '../components/GroupCard';
import { OwnProposalsLink } from '../components/OwnProposalsLink';
import { useGroups } from '../hooks/useGroups';
import { useJoinedGroupIds } from '../hooks/useJoinedGroupIds';

const PROPOSE_ACTION = { label: 'Propose a group', onPress: () => router.push('/meet/propose') };

export function GroupListScreen() {
  const groups = useGroups();
  const refreshGroups = useCuratedRefresh('meetupGroups');
  const { joinedGroupIds } = useJoinedGroupIds();
  const { position } = useDevicePosition();
  const [query, setQuery] = useState('');
  const [countryCode, setCountryCode] = useState<string | null>(null);
  const [isJoinedOnly, setIsJoinedOnly] = useState(false);

  const isJoined = (groupId: string) => joinedGroupIds?.has(groupId) ?? false;
  const sortedGroups = useMemo(() => sortGroups(groups ?? [], position), [groups, position]);
  const matches = searchGroups(sortedGroups, query)
    .filter((group) => countryCode === null || group.countryCode === countryCode)
    .filter((group) => !isJoinedOnly || isJoined(group.id));

  function clearFilters() {
    setQuery('');
    setCountryCode(null);
    setIsJoinedOnly(false);
  }

  function renderFallback() {
    if (!groups) return <SkeletonCards lineCount={2} />;
    if (groups.length > 0) return <NoMatches query={query} onClear={clearFilters} />;
    return (
      <EmptyState
        icon={UsersRound}
        title="No entries yet."
        message="Yours could be the first group here."
        action={PROPOSE_ACTION}
      />
    );
  }

  return (
    <Screen title="Meet" floatingButton={{ ...PROPOSE_ACTION, icon: Plus }}>
      <ScreenList
        data={matches}
        keyExtractor={(group) => group.id}
        renderItem={({ item }) => <GroupCard group={item} isJoined={isJoined(item.id)} />}
        onRefresh={refreshGroups}
        header={
          <>
            <SearchField label="Search groups" value={query} onChangeText={setQuery} />
            <ChipRow>
              <SelectChip
                label="Country"
                allLabel="All countries"
                options={listCountryOptions(sortedGroups)}
                value={countryCode}
                onChange={setCountryCode}
              />
              {(isJoinedOnly || !!joinedGroupIds?.size) && (
                <Chip
                  role="checkbox"
                  label="My groups"
                  icon={isJoinedOnly ? Check : undefined}
                  isSelected={isJoinedOnly}
                  onPress={() => setIsJoinedOnly(!isJoinedOnly)}
                />
              )}
            </ChipRow>
            <OwnProposalsLink />
            {matches.length > 0 && (
              <SectionTitle>
                {`${formatCount(matches.length, 'group')}${position ? ', nearest first' : ''}`}
              </SectionTitle>
            )}
          </>
        }
        ListEmptyComponent={renderFallback()}
      />
    </Screen>
  );
}
