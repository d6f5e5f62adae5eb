import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { ErrorBanner } from '@/core/presentation/components/ErrorBanner';
import { OfflineNotice } from '@/core/presentation/components/OfflineNotice';
import { useIsOnline } from '@/core/presentation/hooks/useIsOnline';
import { useOpenReportCount } from '@/features/moderation/presentation/hooks/useOpenReportCount';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme';

import { editorKeys, fetchOpenProposalCount } from '../../data/editor.repository';
import { EditorGate } from '../components/EditorGate';
import { QueueCard } from '../components/QueueCard';
import { CONTENT_TYPES } from '../contentTypes';

const TITLE = 'Editor console';

export function ConsoleScreen() {
  return (
    <EditorGate title={TITLE}>
      <Console />
    </EditorGate>
  );
}

function Console() {
  const { backend } = useServices();
  const isOnline = useIsOnline();
  const reportCount = useOpenReportCount();
  const proposalCount = useQuery({
    queryKey: editorKeys.openProposalCount,
    queryFn: () => fetchOpenProposalCount(backend),
    staleTime: 0,
  });

  return (
    <Screen title={TITLE}>
      <ScreenScrollView
        onRefresh={() => Promise.all([reportCount.refetch(), proposalCount.refetch()])}
      >
        {isOnline ? (
          <ErrorBanner error={reportCount.error ?? proposalCount.error} />
        ) : (
          <OfflineNotice message="Reports and changes need a connection." />
        )}
        <View style={styles.queues}>
          <QueueCard
            label="Open reports"
            icon={Flag}
            tone="error"
            countQuery={reportCount}
            onPress={() => router.push('/editor/reports')}
          />
          <QueueCard
            label="Proposed groups"
            icon={UsersRound}
            tone="primary"
            countQuery={proposalCount}
            onPress={() => router.push('/editor/proposals')}
          />
        </View>
        <ListGroup title="Safety">
          <ListRow
            icon={ShieldCheck}
            tone="success"
            title="Safeguards"
            subtitle="Blocked words and new accounts"
            onPress={() => router.push('/editor/safeguards')}
          />
          <ListRow
            icon={UserRoundX}
            tone="warning"
            title="Suspended members"
            onPress={() => router.push('/editor/suspended')}
          />
        </ListGroup>
        <ListGroup title="Content">
          {[...CONTENT_TYPES].map(([typeId, { title, icon, tone }]) => (
            <ListRow
              key={typeId}
              icon={icon}
              tone={tone}
              title={title}
              onPress={() => router.push(`/editor/content/${typeId}`)}
            />
          ))}
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  queues: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
