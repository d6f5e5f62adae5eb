import type { ReportResolution } from '@emmaus/contracts/moderation';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { SheetProps } from '@/components/Sheet';

import type { ReportGroup } from '../../domain/reportGroups';
import { REMOVAL_PROMPTS } from '../../domain/targetLabels';
import { useResolveReport } from '../hooks/useModerationActions';

interface ResolveDialogProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  reports: ReportGroup['reports'];
  action: ReportResolution['action'];
}

export function ResolveDialog({ reports, action, isOpen, onClose }: ResolveDialogProps) {
  const resolution = useResolveReport();
  const [{ id: reportId, targetType }] = reports;
  const prompt =
    action === 'remove'
      ? { ...REMOVAL_PROMPTS[targetType], confirmLabel: 'Remove content' }
      : {
          title: reports.length > 1 ? `Dismiss ${reports.length} reports?` : 'Dismiss this report?',
          message: 'The content stays as it is, and nobody is told. Members can report it again.',
          confirmLabel: 'Dismiss and keep content',
          isDestructive: false,
        };
  return (
    <ConfirmDialog
      {...prompt}
      isOpen={isOpen}
      isBusy={resolution.isPending}
      onConfirm={() => resolution.mutate({ reportId, action }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
