import { format } from 'date-fns/format';
import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { useNow } from '@/core/presentation/hooks/useNow';
import { DailyWordCard } from '@/features/content/presentation/components/DailyWordCard';
import { NextTalkCard } from '@/features/liveTalks/presentation/components/NextTalkCard';

import { SectionGrid } from '../components/SectionGrid';
import { useGreeting } from '../hooks/useGreeting';

export function HomeScreen() {
  const now = useNow();
  const greeting = useGreeting(now);
  return (
    <Screen
      isTab
      overline={format(now, 'EEEE, MMMM d')}
      title={greeting}
      actions={
        <IconButton icon={LifeBuoy} label="Need help now?" onPress={() => router.push('/help')} />
      }
    >
      <ScreenScrollView>
        <DailyWordCard />
        <NextTalkCard />
        <SectionGrid />
      </ScreenScrollView>
    </Screen>
  );
}
