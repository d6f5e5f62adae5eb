import { router } from 'expo-router';
import Church from 'lucide-react-native/icons/church';
import UsersRound from 'lucide-react-native/icons/users-round';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { spacing } from '@/theme';

export function CompanyLinks() {
  return (
    <>
      <View style={styles.introduction}>
        <EmptyState
          icon={UsersRound}
          title="You can still find company"
          message="These work without your location."
        />
      </View>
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

const styles = StyleSheet.create({
  // Keeps both links above the tab bar.
  introduction: { marginVertical: -spacing.lg },
});
