import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo } from 'react';

import { navigateBack } from '@/components/screen/navigateBack';
import { Screen } from '@/components/screen/Screen';
import { useSheetSubject } from '@/components/useSheetSubject';
import { formatCount } from '@/core/domain/displayText';
import { LiveScreenList } from '@/core/presentation/components/LiveScreenList';
import { useLiveList } from '@/core/presentation/hooks/useLiveList';
import { EditorGate } from '@/features/editor/presentation/components/EditorGate';
import { useServices } from '@/services/ServicesContext';

import { createOpenReportsSource } from '../../data/reportQueue.repository';
import { buildReportQueue, type ReportGroup } from '../../domain/reportGroups';
import { ReportCard, type QueueAction } from '../components/ReportCard';
import { ResolveDialog } from '../components/ResolveDialog';
import { SuspendDialog } from '../components/SuspendDialog';

const TITLE = 'Reports';
const PAGE_SIZE = 200;
const EMPTY_STATE = {
  icon: ShieldCheck,
  title: 'All is well',
  message: 'No reports are waiting. We’ll email you when there are some.',
  action: { label: 'Go back', variant: 'secondary', onPress: navigateBack },
} as const;

interface ActionRequest {
  action: QueueAction;
  reports: ReportGroup['reports'];
}

export function ReportQueueScreen() {
  return (
    <EditorGate title={TITLE}>
      <ReportQueue />
    </EditorGate>
  );
}

function ReportQueue() {
  const { backend } = useServices();
  const dialog = useSheetSubject<ActionRequest>();
  const list = useLiveList({
    createSource: (rowLimit) => createOpenReportsSource(backend, rowLimit),
    pageSize: PAGE_SIZE,
  });
  const groups = useMemo(() => list.data && buildReportQueue(list.data), [list.data]);
  const subtitle = groups?.length
    ? `${list.hasMore ? 'At least ' : ''}${formatCount(groups.length, 'item')} to review`
    : undefined;

  return (
    <Screen title={TITLE} subtitle={subtitle}>
      <LiveScreenList
        list={{ ...list, data: groups }}
        emptyState={EMPTY_STATE}
        renderItem={({ item: group }) => (
          <ReportCard
            group={group}
            onAction={(action) => dialog.open({ action, reports: group.reports })}
          />
        )}
      />
      {dialog.subject && (
        <ActionDialog {...dialog.subject} isOpen={dialog.isOpen} onClose={dialog.close} />
      )}
    </Screen>
  );
}

function ActionDialog({
  action,
  reports,
  ...sheetProps
}: ActionRequest & { isOpen: boolean; onClose: () => void }) {
  const [{ authorId }] = reports;
  if (action === 'suspend') return authorId && <SuspendDialog {...sheetProps} userId={authorId} />;
  return <ResolveDialog {...sheetProps} reports={reports} action={action} />;
}
