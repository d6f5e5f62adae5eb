import { router } from 'expo-router';
import Coffee from 'lucide-react-native/icons/coffee';
import Sprout from 'lucide-react-native/icons/sprout';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';

export function GatheringLinks() {
  return (
    <ListGroup title="Get together">
      <ListRow
        icon={Coffee}
        tone="warning"
        title="New discussion"
        subtitle="Arrange coffee after church"
        onPress={() => router.push('/new-discussion')}
      />
      <ListRow
        icon={Sprout}
        tone="success"
        title="Propose a group"
        subtitle="Start one that meets regularly"
        onPress={() => router.push('/meet/propose')}
      />
    </ListGroup>
  );
}
