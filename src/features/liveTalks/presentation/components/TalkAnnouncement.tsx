import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useLiveQuery } from '@/core/presentation/hooks/useLiveQuery';
import { useServices } from '@/services/ServicesContext';
import { radii, spacing } from '@/theme';

import { TalkActions } from './TalkActions';
import { TalkSummary } from './TalkSummary';
import { createTalkSource } from '../../data/liveTalk.repository';
import { useRecheckReminders } from '../hooks/useReminderPruning';

const SUMMARY_HEIGHT = 74;

interface TalkAnnouncementProps {
  liveTalkId: string;
  /** Shown alone when the talk cannot be loaded. */
  topic: string;
  hasActions: boolean;
  onLongPress: () => void;
}

/** The body of the wall post that announces a talk. */
export function TalkAnnouncement({
  liveTalkId,
  topic,
  hasActions,
  onLongPress,
}: TalkAnnouncementProps) {
  const { backend } = useServices();
  const { data: talk, error, isOffline } = useLiveQuery(createTalkSource(backend, liveTalkId));

  const recheckReminders = useRecheckReminders();
  const isCancelled = talk === null || talk?.state === 'cancelled';
  useEffect(() => {
    if (isCancelled) recheckReminders();
  }, [isCancelled, recheckReminders]);

  if (talk === undefined && !error && !isOffline) {
    return <Skeleton height={SUMMARY_HEIGHT} borderRadius={radii.control} />;
  }
  if (!talk) return <Text>{topic}</Text>;
  return (
    <View style={styles.announcement}>
      <TalkSummary talk={talk} onLongPress={onLongPress} />
      {hasActions && <TalkActions talk={talk} />}
    </View>
  );
}

const styles = StyleSheet.create({
  announcement: { gap: spacing.sm },
});
