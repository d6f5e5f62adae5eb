import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { navigateBack } from '@/components/screen/navigateBack';
import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { MemberGate } from '@/features/auth/presentation/components/MemberGate';
import { useOptionalMember } from '@/features/auth/presentation/hooks/useAccount';

const NOTICE = {
  icon: KeyRound,
  title: 'For editors only',
  message: 'This is where our volunteers look after the community.',
};

/** Shows its children, a whole screen, to an active editor. The server checks the role again. */
export function EditorGate({ title, children }: { title: string; children: ReactNode }) {
  const isEditor = useOptionalMember()?.role === 'editor';
  return (
    <MemberGate title={title} invitation={NOTICE}>
      {isEditor ? (
        children
      ) : (
        <Screen title={title}>
          <ScreenScrollView>
            <EmptyState
              {...NOTICE}
              action={{ label: 'Go back', variant: 'secondary', onPress: navigateBack }}
            />
          </ScreenScrollView>
        </Screen>
      )}
    </MemberGate>
  );
}
