import SearchX from 'lucide-react-native/icons/search-x';

import { EmptyState } from '@/components/EmptyState';
import { navigateBack } from '@/components/screen/navigateBack';
import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { SkeletonCards } from '@/components/Skeleton';

/** Stands in for the screen of a curated item that is loading or does not exist. */
export function MissingItemScreen({ title, isLoading }: { title: string; isLoading: boolean }) {
  return (
    <Screen title={title}>
      <ScreenScrollView>
        {isLoading ? (
          <SkeletonCards cardCount={1} lineCount={5} />
        ) : (
          <EmptyState
            icon={SearchX}
            title="This is no longer here"
            message="An editor may have removed it."
            action={{ label: 'Go back', variant: 'secondary', onPress: navigateBack }}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
