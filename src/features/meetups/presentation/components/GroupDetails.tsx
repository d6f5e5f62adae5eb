import type { MeetupGroup } from '@emmaus/contracts/curated/collections';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Info from 'lucide-react-native/icons/info';
import Repeat from 'lucide-react-native/icons/repeat';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Note } from '@/components/Note';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { useNow } from '@/core/presentation/hooks/useNow';
import { openWebLink } from '@/core/presentation/openWebLink';
import { HeroCard } from '@/features/content/presentation/components/HeroCard';
import { AppMap } from '@/features/map/presentation/components/AppMap';

import { GroupBadges } from './GroupBadges';
import { formatCity, formatNextMeeting } from '../../domain/groups';
import { useJoinedGroupIds } from '../hooks/useJoinedGroupIds';

/** The map shows the whole city, because most pins mark only its center. */
const CITY_RADIUS_DEGREES = 0.08;

export function GroupDetails({ group }: { group: MeetupGroup }) {
  const { id, name, lat, lng, schedule, website, sourceYear } = group;
  const { joinedGroupIds } = useJoinedGroupIds();
  const nextMeeting = formatNextMeeting(group, useNow());
  const pins = useMemo(() => [{ id, label: name, position: { lat, lng } }], [id, name, lat, lng]);
  const cityBounds = [lat - CITY_RADIUS_DEGREES, lat + CITY_RADIUS_DEGREES].map((edgeLat) => ({
    lat: edgeLat,
    lng,
  }));
  return (
    <>
      <HeroCard>
        <Text variant="overline" color="onBrand">
          {formatCity(group)}
        </Text>
        <Text role="heading" variant="heading" color="onBrand">
          {name}
        </Text>
        <GroupBadges memberCount={group.memberCount} isJoined={joinedGroupIds?.has(id) ?? false} />
      </HeroCard>
      <Card>
        <Text selectable>{group.description}</Text>
        {website && (
          <Button
            label="Visit website"
            icon={ExternalLink}
            variant="secondary"
            isCompact
            onPress={() => openWebLink(website)}
          />
        )}
      </Card>
      <Note icon={ShieldCheck} iconColor="success">
        Nobody sees who has joined, only how many.
      </Note>
      <ListGroup title="When">
        {nextMeeting && (
          <ListRow icon={CalendarDays} tone="primary" title="Next meeting" subtitle={nextMeeting} />
        )}
        {(schedule || !nextMeeting) && (
          <ListRow
            icon={Repeat}
            title="Schedule"
            subtitle={schedule ?? 'Ask the group when it meets.'}
          />
        )}
      </ListGroup>
      <SectionTitle>Where</SectionTitle>
      <AppMap
        label={`Map of ${group.city}`}
        height={190}
        pins={pins}
        focus={{ positions: cityBounds }}
        hasApproximatePins
        isStatic
      />
      <Note icon={Info}>
        {`${sourceYear ? `This information is from ${sourceYear}. ` : ''}The pin is approximate, so confirm the time and place before you go.`}
      </Note>
    </>
  );
}
