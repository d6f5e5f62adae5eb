import { useEffect } from 'react';

import { navigateBack } from '@/components/screen/navigateBack';

/** Leaves a form in an effect, by which time `DiscardChangesDialog` has stopped guarding it. */
export function useCloseWhenSaved(isSaved: boolean): void {
  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);
}
