import type { ReportTarget } from '@emmaus/contracts/reports';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import type { SheetProps } from '@/components/Sheet';
import { useOptionalMember } from '@/features/auth/presentation/hooks/useAccount';
import { BlockDialog } from '@/features/members/presentation/components/BlockDialog';
import { useInlineName } from '@/features/members/presentation/hooks/useInlineName';

import { ReportSheet } from './ReportSheet';
import { TARGET_NOUNS } from '../../domain/reportLabels';

export interface ContentMenuOptions {
  title: string;
  target: ReportTarget;
  /** `null` is a deleted member, who cannot be blocked. */
  authorId: string | null;
  /** Listed before Report and Block. */
  actions?: SheetAction[];
}

type ContentMenuProps = ContentMenuOptions & Pick<SheetProps, 'isOpen' | 'onClose'>;

export function ContentMenu({ target, authorId, actions = [], ...sheetProps }: ContentMenuProps) {
  const isOwnContent = useOptionalMember()?.id === authorId;
  const authorName = useInlineName(authorId);
  const [openDialog, setOpenDialog] = useState<'report' | 'block' | null>(null);
  const closeDialog = () => setOpenDialog(null);

  const reportAction: SheetAction = {
    label: `Report ${TARGET_NOUNS[target.targetType]}`,
    icon: Flag,
    onPress: () => setOpenDialog('report'),
  };
  const blockAction: SheetAction = {
    label: `Block ${authorName}`,
    icon: Ban,
    isDestructive: true,
    onPress: () => setOpenDialog('block'),
  };
  const safetyActions = authorId ? [reportAction, blockAction] : [reportAction];

  return (
    <>
      <ActionSheet
        {...sheetProps}
        actions={isOwnContent ? actions : [...actions, ...safetyActions]}
      />
      <ReportSheet
        target={target}
        authorId={authorId}
        isOpen={openDialog === 'report'}
        onClose={closeDialog}
      />
      {authorId && (
        <BlockDialog userId={authorId} isOpen={openDialog === 'block'} onClose={closeDialog} />
      )}
    </>
  );
}
