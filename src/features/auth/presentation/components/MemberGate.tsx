import type { ReactNode } from 'react';

import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';

import { AccountNotice, type Invitation } from './AccountNotice';
import { MemberContext, useOptionalMember } from '../hooks/useAccount';

interface MemberGateProps {
  /** The header of the screen that stands in for the children. */
  title: string;
  isTab?: boolean;
  invitation: Invitation;
  /** A whole screen, which can call `useMember`. */
  children: ReactNode;
}

/** Shows its children to an active member, and the account's state to anyone else. */
export function MemberGate({ title, isTab, invitation, children }: MemberGateProps) {
  const member = useOptionalMember();
  if (member) {
    return (
      <MemberContext key={member.id} value={member}>
        {children}
      </MemberContext>
    );
  }
  return (
    <Screen title={title} isTab={isTab}>
      <ScreenScrollView>
        <AccountNotice invitation={invitation} />
      </ScreenScrollView>
    </Screen>
  );
}
