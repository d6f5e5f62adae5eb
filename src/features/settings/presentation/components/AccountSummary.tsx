import { router, type Href } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { use } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { SkeletonCards } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { QueryFallback } from '@/core/presentation/components/QueryFallback';
import { AccountQueryContext, useAccount } from '@/features/auth/presentation/hooks/useAccount';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme';

import { CoverCard } from './CoverCard';
import { OwnProfileCard } from './OwnProfileCard';

interface InvitationCardProps {
  title: string;
  message: string;
  buttonLabel: string;
  href: Href;
}

function InvitationCard({ title, message, buttonLabel, href }: InvitationCardProps) {
  return (
    <CoverCard>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="bodySmall" color="textSecondary">
        {message}
      </Text>
      <Button label={buttonLabel} onPress={() => router.push(href)} style={styles.button} />
    </CoverCard>
  );
}

/** The top of the Profile tab, in each account state. */
export function AccountSummary() {
  const { operatorEmail } = useServices();
  const account = useAccount();
  const accountQuery = use(AccountQueryContext);

  switch (account.status) {
    case 'loading':
      return (
        <QueryFallback
          error={accountQuery?.error}
          isOffline={accountQuery?.isOffline}
          onRetry={() => accountQuery?.retry()}
          skeleton={<SkeletonCards cardCount={1} lineCount={5} />}
        />
      );
    case 'visitor':
      return (
        <InvitationCard
          title="There’s a place for you"
          message="Sign in to talk, write and find friends near you. A nickname is all anyone needs to see."
          buttonLabel="Sign in"
          href="/sign-in"
        />
      );
    case 'needsProfile':
      return (
        <InvitationCard
          title="One more step"
          message="Choose the name that other members will see."
          buttonLabel="Finish your profile"
          href="/profile-setup"
        />
      );
    case 'suspended':
      return (
        <>
          <Banner
            icon={ShieldAlert}
            tone="error"
            title="Your account is suspended"
            message={`You can still read and pray, and download or delete your data below. If this seems wrong, write to ${operatorEmail}.`}
          />
          <OwnProfileCard member={account.member} />
        </>
      );
    case 'active':
      return <OwnProfileCard member={account.member} />;
  }
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.sm },
});
