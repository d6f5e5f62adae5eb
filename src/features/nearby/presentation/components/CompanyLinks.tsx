import { router } from 'expo-router';
import Church from 'lucide-react-native/icons/church';
import UsersRound from 'lucide-react-native/icons/users-round';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';

export function CompanyLinks() {
  return (
    <>
      <EmptyState
        icon={UsersRound}
        title="You can still find company"
        message="These work without your location."
      />
      <Card isFlush>
        <ListRow
          icon={Church}
          title="Find a welcoming church"
          onPress={() => router.push('/churches')}
        />
      </Card>
      <Card isFlush>
        <ListRow
          icon={UsersRound}
          tone="primary"
          title="Browse meetup groups"
          onPress={() => router.push('/meet')}
        />
      </Card>
    </>
  );
}
