import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import { use } from 'react';

import { EmptyState, type EmptyStateProps } from '@/components/EmptyState';
import { QueryFallback } from '@/core/presentation/components/QueryFallback';
import { useServices } from '@/services/ServicesContext';

import { AccountQueryContext, useAccount } from '../hooks/useAccount';

/** Tells a visitor what signing in offers here. */
export type Invitation = Omit<EmptyStateProps, 'action'>;

/** Explains each account state other than `active`, with its next step. */
export function AccountNotice({ invitation }: { invitation: Invitation }) {
  const { operatorEmail } = useServices();
  const accountQuery = use(AccountQueryContext);

  switch (useAccount().status) {
    case 'active':
      return null;
    case 'loading':
      return (
        accountQuery && (
          <QueryFallback
            error={accountQuery.error}
            isOffline={accountQuery.isOffline}
            onRetry={accountQuery.retry}
          />
        )
      );
    case 'visitor':
      return (
        <EmptyState
          {...invitation}
          action={{ label: 'Sign in', onPress: () => router.push('/sign-in') }}
        />
      );
    case 'needsProfile':
      return (
        <EmptyState
          icon={UserRoundPen}
          title="One more step"
          message="Choose the name that other members will see."
          action={{ label: 'Finish your profile', onPress: () => router.push('/profile-setup') }}
        />
      );
    case 'suspended':
      return (
        <EmptyState
          icon={ShieldAlert}
          title="Your account is suspended"
          message={`You can still read and pray, and download or delete your data in Profile. If this seems wrong, write to ${operatorEmail}.`}
        />
      );
  }
}
