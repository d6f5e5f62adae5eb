import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';

export function NotFoundScreen() {
  return (
    <Screen title="Not found">
      <ScreenScrollView>
        <EmptyState
          icon={Signpost}
          title="This link leads nowhere"
          message="It may be mistyped, or what it pointed to has moved."
          action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
