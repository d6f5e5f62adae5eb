import { format } from 'date-fns/format';
import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { useNow } from '@/core/presentation/hooks/useNow';
import { useOptionalMember } from '@/features/auth/presentation/hooks/useAccount';
import { DailyWordCard } from '@/features/content/presentation/components/DailyWordCard';
import { NextTalkCard } from '@/features/liveTalks/presentation/components/NextTalkCard';

import { formatGreeting } from '../../domain/greeting';
import { SectionGrid } from '../components/SectionGrid';

export function HomeScreen() {
  const now = useNow();
  const member = useOptionalMember();
  return (
    <Screen
      isTab
      overline={format(now, 'EEEE, MMMM d')}
      title={formatGreeting(now, member?.displayName)}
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
