import type { Profile } from '@emmaus/contracts/profile';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';

import { ReinstateDialog } from './ReinstateDialog';
import { SCOPE_HINTS, SuspendDialog } from './SuspendDialog';
import { useSuspendMember } from '../hooks/useModerationActions';

/** The editor's section of a member's profile, for acting without a report. */
export function EditorActions({ profile }: { profile: Profile }) {
  const removal = useSuspendMember('Removed');
  const [openDialog, setOpenDialog] = useState<'suspend' | 'reinstate' | 'remove' | null>(null);
  const closeDialog = () => setOpenDialog(null);
  const isSuspended = profile.status === 'suspended';

  return (
    <>
      <ListGroup title="For editors">
        {isSuspended && (
          <ListRow
            icon={Undo2}
            tone="success"
            title="Reinstate"
            trailing={null}
            onPress={() => setOpenDialog('reinstate')}
          />
        )}
        <ListRow
          icon={isSuspended ? Trash : ShieldAlert}
          tone="error"
          title={isSuspended ? 'Remove all their content' : 'Suspend'}
          trailing={null}
          onPress={() => setOpenDialog(isSuspended ? 'remove' : 'suspend')}
        />
      </ListGroup>
      <SuspendDialog userId={profile.id} isOpen={openDialog === 'suspend'} onClose={closeDialog} />
      <ReinstateDialog
        profile={profile}
        isOpen={openDialog === 'reinstate'}
        onClose={closeDialog}
      />
      <ConfirmDialog
        title="Remove all their content?"
        message={SCOPE_HINTS.all}
        confirmLabel="Remove everything"
        isOpen={openDialog === 'remove'}
        isBusy={removal.isPending}
        onConfirm={() =>
          removal.mutate({ userId: profile.id, removalScope: 'all' }, { onSuccess: closeDialog })
        }
        onClose={closeDialog}
      />
    </>
  );
}
