import { useCallback, useState } from 'react';

import { useStoredValue } from './useStoredValue';
import type { StoredValue } from '../../data/storage';

/** Input that is stored on every change, so that it survives the process being killed. */
export function useDraft<Draft>(storedDraft: StoredValue<Draft>) {
  const { value, isLoaded, updateValue } = useStoredValue(storedDraft);
  // A controlled input needs its value in the same render, and the query cache notifies later.
  const [edit, setEdit] = useState<{ key: string; draft: Draft }>();

  const setDraft = useCallback(
    (draft: Draft) => {
      setEdit({ key: storedDraft.key, draft });
      void updateValue(() => draft);
    },
    [storedDraft.key, updateValue],
  );

  return { draft: edit?.key === storedDraft.key ? edit.draft : value, isLoaded, setDraft };
}
