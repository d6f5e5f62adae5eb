import { useLocales } from 'expo-localization';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { StyleSheet, View } from 'react-native';

import { Note } from '@/components/Note';
import { Screen } from '@/components/screen/Screen';
import { ScreenList } from '@/components/screen/ScreenList';
import { SectionTitle } from '@/components/SectionTitle';
import { SkeletonCards } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useHasLargeText } from '@/components/useHasLargeText';
import { NoEntries } from '@/core/presentation/components/NoEntries';
import { HeroCard } from '@/features/content/presentation/components/HeroCard';
import { useCuratedRows } from '@/features/content/presentation/hooks/useCuratedRows';
import { useCuratedRefresh } from '@/features/content/presentation/hooks/useCuratedSync';
import { spacing } from '@/theme';

import { groupHelplines, type HelplineGroup } from '../../domain/helplines';
import { HelplineCard } from '../components/HelplineCard';

function renderGroup({ item: group }: { item: HelplineGroup }) {
  return (
    <View style={styles.group}>
      <SectionTitle>{group.title}</SectionTitle>
      {group.helplines.map((helpline) => (
        <HelplineCard key={helpline.id} helpline={helpline} />
      ))}
    </View>
  );
}

export function HelpScreen() {
  const helplines = useCuratedRows('helplines');
  const refreshHelplines = useCuratedRefresh('helplines');
  const hasLargeText = useHasLargeText();
  // The phone's region setting needs neither a permission nor a connection.
  const [{ regionCode }] = useLocales();
  return (
    <Screen title="Need help now?">
      <ScreenList
        data={groupHelplines(helplines ?? [], regionCode)}
        keyExtractor={(group) => group.title}
        renderItem={renderGroup}
        onRefresh={refreshHelplines}
        header={
          <>
            <HeroCard>
              {/* At a large text size, this would push the first number off the screen. */}
              {!hasLargeText && (
                <Text variant="quotation" color="onBrand">
                  You matter, and you don’t have to carry this alone.
                </Text>
              )}
              <Text variant="label" color="onBrand">
                If you are in danger right now, call your local emergency number.
              </Text>
            </HeroCard>
            <Note icon={EyeOff}>Calls and texts can show in a call log or bill.</Note>
          </>
        }
        ListEmptyComponent={
          helplines ? (
            <NoEntries
              icon={LifeBuoy}
              message="Please reach out to someone you trust, or to a doctor."
              onRefresh={refreshHelplines}
            />
          ) : (
            <SkeletonCards lineCount={1} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
});
