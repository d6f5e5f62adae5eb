import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { useLiveQuery } from '@/core/presentation/hooks/useLiveQuery';
import { useStoredValue } from '@/core/presentation/hooks/useStoredValue';
import { showErrorToast } from '@/core/presentation/showErrorToast';
import { useServices } from '@/services/ServicesContext';
import { useSessionStore } from '@/store/session.store';

import {
  createOwnProfileSource,
  createPrivateProfileSource,
  storedMember,
} from '../data/account.repository';
import { endSession } from '../data/auth.repository';
import { resolveAccount } from '../domain/account';
import { AccountContext, AccountQueryContext } from './hooks/useAccount';
import { useSessionSync } from './hooks/useSessionSync';

export function AccountProvider({ children }: { children: ReactNode }) {
  useSessionSync();
  const { backend } = useServices();
  const userId = useSessionStore((session) => session.userId);
  const [retryCount, setRetryCount] = useState(0);
  const profile = useLiveQuery(userId ? createOwnProfileSource(backend, userId) : null, retryCount);
  const privateProfile = useLiveQuery(
    userId ? createPrivateProfileSource(backend, userId) : null,
    retryCount,
  );

  const serverMember = useMemo(() => {
    if (profile.data === null) return null;
    return profile.data && privateProfile.data
      ? { ...profile.data, ...privateProfile.data }
      : undefined;
  }, [profile.data, privateProfile.data]);

  const { value: cachedMember, updateValue: updateCachedMember } = useStoredValue(storedMember);
  useEffect(() => {
    if (serverMember !== undefined) void updateCachedMember(() => serverMember);
  }, [serverMember, updateCachedMember]);

  // A phone that was away during the deletion finds only that its cached profile no longer exists.
  const isDeleted =
    profile.data?.status === 'deleted' || (profile.data === null && cachedMember?.id === userId);
  useEffect(() => {
    if (isDeleted) endSession(backend).catch(showErrorToast);
  }, [backend, isDeleted]);

  const member =
    serverMember === undefined && cachedMember && cachedMember.id === userId
      ? cachedMember
      : serverMember;
  const account = useMemo(() => resolveAccount(userId, member), [userId, member]);

  const error = profile.error ?? privateProfile.error;
  const accountQuery = useMemo(
    () => ({
      error,
      isOffline: profile.isOffline,
      retry: async () => setRetryCount((count) => count + 1),
    }),
    [error, profile.isOffline],
  );

  return (
    <AccountContext value={account}>
      <AccountQueryContext value={accountQuery}>{children}</AccountQueryContext>
    </AccountContext>
  );
}
