import { createContext, use } from 'react';

import type { LiveQuery } from '@/core/presentation/hooks/useLiveQuery';

import type { Account, Member } from '../../domain/account';

export const AccountContext = createContext<Account>({ status: 'loading' });

/** Says why the account is still loading. */
export const AccountQueryContext = createContext<Omit<LiveQuery<never>, 'data'> | null>(null);

export const MemberContext = createContext<Member | null>(null);

export function useAccount(): Account {
  return use(AccountContext);
}

/** The active member, or `null` in any other account state. */
export function useOptionalMember(): Member | null {
  const account = useAccount();
  return account.status === 'active' ? account.member : null;
}

/** The active member, for a component inside a `MemberGate`. */
export function useMember(): Member {
  const member = use(MemberContext);
  if (!member) throw new Error('useMember requires a MemberGate ancestor');
  return member;
}
