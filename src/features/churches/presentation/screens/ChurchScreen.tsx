import type { Church } from '@emmaus/contracts/curated/collections';
import { DENOMINATION_LABELS } from '@emmaus/contracts/denomination';
import { useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo } from 'react';

import { Card } from '@/components/Card';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Note } from '@/components/Note';
import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { MissingItemScreen } from '@/core/presentation/components/MissingItemScreen';
import { openWebLink } from '@/core/presentation/openWebLink';
import { HeroCard } from '@/features/content/presentation/components/HeroCard';
import { useCuratedRows } from '@/features/content/presentation/hooks/useCuratedRows';
import { useCuratedRefresh } from '@/features/content/presentation/hooks/useCuratedSync';
import { AppMap } from '@/features/map/presentation/components/AppMap';

import { describeServiceTimes, formatLocality, getServiceTimesTitle } from '../../domain/church';
import { ChurchActions } from '../components/ChurchActions';
import { createChurchPin, renderChurchPin } from '../components/ChurchMap';
import { OutreachList } from '../components/OutreachList';
import { WelcomeRow } from '../components/WelcomeBadge';

export function ChurchScreen() {
  const { churchId } = useLocalSearchParams<{ churchId: string }>();
  const churches = useCuratedRows('churches');
  const church = churches?.find(({ id }) => id === churchId);
  return church ? (
    <ChurchDetails church={church} />
  ) : (
    <MissingItemScreen title="Church" isLoading={!churches} />
  );
}

function ChurchDetails({ church }: { church: Church }) {
  const { name, description, address, serviceTimes, outreach, website, sourceYear } = church;
  const refreshChurches = useCuratedRefresh('churches');
  const pins = useMemo(() => [createChurchPin(church)], [church]);
  const sourceNote = sourceYear
    ? `This information is from ${sourceYear}.`
    : 'This information is undated.';

  return (
    <Screen title="Church" footer={<ChurchActions church={church} />}>
      <ScreenScrollView onRefresh={refreshChurches}>
        <HeroCard>
          <Text variant="overline" color="onBrand">
            {DENOMINATION_LABELS[church.denomination]}
          </Text>
          <Text role="heading" variant="heading" color="onBrand" selectable>
            {name}
          </Text>
          <Text variant="label" color="onBrand" selectable>
            {address && `${address}\n`}
            {formatLocality(church)}
          </Text>
        </HeroCard>
        <Card>
          {description && <Text selectable>{description}</Text>}
          <Note
            icon={CalendarCheck}
          >{`${sourceNote} Please check with the church before you go.`}</Note>
        </Card>
        <ListGroup>
          <WelcomeRow welcome={church.welcome} />
          <ListRow
            icon={Clock}
            tone="warning"
            title={getServiceTimesTitle(church)}
            subtitle={describeServiceTimes(church)}
            onPress={!serviceTimes && website ? () => openWebLink(website) : undefined}
          />
        </ListGroup>
        {outreach.length > 0 && (
          <>
            <SectionTitle>Outreach and support</SectionTitle>
            <Card>
              <OutreachList ministries={outreach} />
            </Card>
          </>
        )}
        <SectionTitle>Where</SectionTitle>
        <AppMap
          label={`Map of ${name}`}
          height={190}
          pins={pins}
          renderPin={renderChurchPin}
          hasApproximatePins={church.coordinateSource === 'estimate'}
          isStatic
        />
        {church.coordinateSource === 'estimate' && (
          <Note icon={MapPin}>The pin is approximate. Use Directions to find the door.</Note>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
