import { useMutation } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback } from 'react';

import type { SheetAction } from '@/components/ActionSheet';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useSheetSubject } from '@/components/useSheetSubject';
import { formatClockTime, formatDay } from '@/core/domain/formatTime';
import { createCopyAction } from '@/core/presentation/createCopyAction';
import { useContentMenu } from '@/features/reports/presentation/hooks/useContentMenu';
import { useServices } from '@/services/ServicesContext';

import { deleteMessage } from '../../data/message.repository';
import type { TimelineRow } from '../../domain/timeline';

/** What the member can do with a failed message. Each function must be memoized. */
interface FailedMessageHandlers {
  onRetry: (row: TimelineRow) => void;
  /** `null` in a room that has no composer. */
  onEdit: ((row: TimelineRow) => void) | null;
  onDiscard: (messageId: string) => void;
}

function createDeleteAction(onPress: () => void): SheetAction {
  return { label: 'Delete message', icon: Trash, isDestructive: true, onPress };
}

/** One menu for all messages of a room, which renders `menu` once. `openMenu` is stable. */
export function useMessageMenu(
  roomId: string,
  { onRetry, onEdit, onDiscard }: FailedMessageHandlers,
) {
  const { backend, clock } = useServices();
  const { openMenu: openContentMenu, menu: contentMenu } = useContentMenu();
  const { open: confirmDeletion, ...confirmation } = useSheetSubject<TimelineRow>();

  const deletion = useMutation({
    async mutationFn({ id, state }: TimelineRow) {
      if (state === 'sent') await deleteMessage(backend, roomId, id);
      onDiscard(id);
    },
    onSuccess: confirmation.close,
  });

  const openMenu = useCallback(
    (row: TimelineRow) => {
      const actions: SheetAction[] = [];
      if (row.state === 'failed') {
        actions.push({ label: 'Send again', icon: RotateCw, onPress: () => onRetry(row) });
        if (onEdit) actions.push({ label: 'Edit', icon: Pencil, onPress: () => onEdit(row) });
      }
      actions.push(createCopyAction(row.text));
      if (row.isOwn && row.state !== 'sending') {
        actions.push(createDeleteAction(() => confirmDeletion(row)));
      }

      const sendTime = `${formatDay(row.sentAt, clock.getTime())} at ${formatClockTime(row.sentAt)}`;
      openContentMenu({
        title: row.state === 'sent' ? sendTime : 'Not sent yet',
        target: { targetType: 'message', targetId: row.id, parentId: roomId },
        authorId: row.senderId,
        actions,
      });
    },
    [roomId, clock, openContentMenu, confirmDeletion, onRetry, onEdit],
  );

  const selectedRow = confirmation.subject;
  const menu = (
    <>
      {contentMenu}
      {selectedRow && (
        <ConfirmDialog
          title="Delete this message?"
          message={
            selectedRow.state === 'sent'
              ? 'It will be removed for everyone in this conversation. This can’t be undone.'
              : 'It wasn’t sent, and its text will be removed from this phone.'
          }
          confirmLabel="Delete"
          isOpen={confirmation.isOpen}
          isBusy={deletion.isPending}
          onConfirm={() => deletion.mutate(selectedRow)}
          onClose={confirmation.close}
        />
      )}
    </>
  );
  return { openMenu, menu };
}
