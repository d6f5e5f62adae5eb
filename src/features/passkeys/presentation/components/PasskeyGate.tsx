import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';

import { MemberGate } from '@/features/auth/presentation/components/MemberGate';

const INVITATION = {
  icon: KeyRound,
  title: 'Sign in without a code',
  message: 'Members can add a passkey, and sign in the way they unlock their phone.',
};

export function PasskeyGate({ children }: { children: ReactNode }) {
  return (
    <MemberGate title="Passkeys" invitation={INVITATION}>
      {children}
    </MemberGate>
  );
}
