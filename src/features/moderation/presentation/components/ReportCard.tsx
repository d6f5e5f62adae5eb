import Flag from 'lucide-react-native/icons/flag';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Note } from '@/components/Note';
import { Text } from '@/components/Text';
import { formatCount, isolateText } from '@/core/domain/displayText';
import { useMember } from '@/features/auth/presentation/hooks/useAccount';
import { useProfile } from '@/features/members/presentation/hooks/useProfile';
import { REASON_LABELS } from '@/features/reports/domain/reportLabels';
import { REASON_ICONS } from '@/features/reports/presentation/reasonIcons';
import { createThemedStyles, spacing } from '@/theme';

import { ReportedAuthor } from './ReportedAuthor';
import { ReportedCopy } from './ReportedCopy';
import {
  canRemoveTarget,
  countReasons,
  listDistinctCopies,
  type AuthorFlag,
  type ReportGroup,
} from '../../domain/reportGroups';

export type QueueAction = 'dismiss' | 'remove' | 'suspend';

interface ReportCardProps {
  group: ReportGroup;
  onAction: (action: QueueAction) => void;
}

function FlagHeader({ flag }: { flag: AuthorFlag }) {
  const styles = useStyles();
  return (
    <View style={styles.flagHeader}>
      <Icon icon={Flag} color="error" size={16} isFilled />
      <Text variant="caption" color="error" style={styles.flagText}>
        {`Flagged: ${formatCount(flag.targetCount, 'item')} reported by ${formatCount(flag.reporterCount, 'member')}`}
      </Text>
    </View>
  );
}

export function ReportCard({ group: { reports, flag }, onAction }: ReportCardProps) {
  const styles = useStyles();
  const editor = useMember();
  const [firstReport] = reports;
  const { authorId } = firstReport;
  const isSuspended = useProfile(authorId).data?.status === 'suspended';
  const canSuspend = authorId !== null && authorId !== editor.id && !isSuspended;

  const renderButton = (label: string, action: QueueAction) => (
    <Button
      label={label}
      variant={action === 'suspend' ? 'destructive' : 'secondary'}
      isCompact
      onPress={() => onAction(action)}
      style={styles.button}
    />
  );

  return (
    <Card isFlush>
      {flag && <FlagHeader flag={flag} />}
      <ReportedAuthor authorId={authorId} />
      <View style={styles.body}>
        {listDistinctCopies(reports).map((report) => (
          <ReportedCopy key={report.id} report={report} />
        ))}
        <View style={styles.wrappingRow}>
          {countReasons(reports).map(({ reason, count }) => (
            <Badge
              key={reason}
              icon={REASON_ICONS[reason]}
              label={count > 1 ? `${REASON_LABELS[reason]} · ${count}` : REASON_LABELS[reason]}
              tone={reason === 'danger' ? 'error' : 'warning'}
            />
          ))}
          {isSuspended && <Badge label="Already suspended" />}
        </View>
        {reports.map(
          ({ id, details }) =>
            details !== null && (
              <Note key={id} icon={MessageSquareText}>
                {`Reporter: “${isolateText(details)}”`}
              </Note>
            ),
        )}
        <View style={styles.wrappingRow}>
          {renderButton('Dismiss', 'dismiss')}
          {canRemoveTarget(firstReport) && renderButton('Remove', 'remove')}
          {canSuspend && renderButton('Suspend', 'suspend')}
        </View>
      </View>
    </Card>
  );
}

// Aligns with the padding of ListRow.
const CARD_PADDING = 14;

const useStyles = createThemedStyles(({ colors }) => ({
  flagHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: spacing.sm,
    backgroundColor: colors.errorMuted,
  },
  flagText: { flex: 1 },
  body: { gap: spacing.md, padding: CARD_PADDING, paddingTop: 0 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
}));
