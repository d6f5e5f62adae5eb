import Flag from 'lucide-react-native/icons/flag';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PenLine from 'lucide-react-native/icons/pen-line';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { spacing } from '@/theme';

export function DeletionSummary({ isSuspended }: { isSuspended: boolean }) {
  return (
    <View style={styles.summary}>
      <ListGroup title="What is erased">
        <ListRow
          icon={UserRound}
          tone="primary"
          title="Your profile"
          subtitle="Email, photo, location and passkeys"
        />
        <ListRow
          icon={PenLine}
          tone="primary"
          title="Your posts"
          subtitle="Also replies, reactions and live talks"
        />
        <ListRow
          icon={UsersRound}
          tone="primary"
          title="Your connections"
          subtitle="Memberships, proposals and blocks"
        />
      </ListGroup>
      <ListGroup title="What stays">
        <ListRow
          icon={MessagesSquare}
          tone="neutral"
          title="Messages and discussions"
          subtitle="Your name becomes “Deleted member”"
        />
        <ListRow
          icon={Flag}
          tone="neutral"
          title="Anything reported"
          subtitle="Editors keep a copy for 90 days after they handle the report"
        />
        {isSuspended && (
          <ListRow
            icon={ShieldAlert}
            tone="neutral"
            title="Your suspension"
            subtitle="This email can’t join again for a year"
          />
        )}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
});
