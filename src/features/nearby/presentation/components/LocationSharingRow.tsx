import { useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { showToast } from '@/components/Toast';

import { SharingExplanation } from './SharingExplanation';
import { SharingSwitch } from './SharingSwitch';
import { useStartSharing } from '../hooks/useStartSharing';
import { NO_POSITION_MESSAGES } from '../locationMessages';

/** The switch for an adult member. It explains sharing before it turns it on. */
export function LocationSharingRow() {
  const [isExplaining, setIsExplaining] = useState(false);
  const start = useStartSharing();

  function confirmSharing() {
    start.mutate(undefined, {
      onSuccess(access) {
        if (access === 'granted') setIsExplaining(false);
        else showToast(NO_POSITION_MESSAGES[access], 'error');
      },
    });
  }

  return (
    <>
      <SharingSwitch onTurnOn={() => setIsExplaining(true)} />
      <ConfirmDialog
        title="Share your location?"
        message="You’ll see members near you, and they’ll see you."
        confirmLabel="Start sharing"
        cancelLabel="Not now"
        isDestructive={false}
        isOpen={isExplaining}
        isBusy={start.isPending}
        onConfirm={confirmSharing}
        onClose={() => setIsExplaining(false)}
      >
        <SharingExplanation />
      </ConfirmDialog>
    </>
  );
}
