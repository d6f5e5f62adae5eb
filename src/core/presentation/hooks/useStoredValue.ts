import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useSessionStore } from '@/store/session.store';

import { readStoredValue, writeStoredValue, type StoredValue } from '../../data/storage';
import { showErrorToast } from '../showErrorToast';

/** A query whose key starts with `device` survives sign-out. */
function getStoredValueQuery<Value>(storedValue: StoredValue<Value>) {
  return queryOptions({
    queryKey: [storedValue.scope, storedValue.key],
    queryFn: async (): Promise<{ value: Value }> => ({ value: await readStoredValue(storedValue) }),
    staleTime: Infinity,
  });
}

/** A value in AsyncStorage, shared by every component that uses it. `storedValue` must be memoized. */
export function useStoredValue<Value>(storedValue: StoredValue<Value>) {
  const queryClient = useQueryClient();
  const erasureCount = useSessionStore((session) => session.erasureCount);
  const { data } = useQuery(getStoredValueQuery(storedValue));

  const updateValue = useCallback(
    async (getNextValue: (value: Value) => Value) => {
      const query = getStoredValueQuery(storedValue);
      const loadedData = await queryClient.ensureQueryData(query);
      const wasErased = erasureCount !== useSessionStore.getState().erasureCount;
      if (wasErased && storedValue.scope === 'personal') return;

      // Another update can have run during the await.
      const value = getNextValue((queryClient.getQueryData(query.queryKey) ?? loadedData).value);
      queryClient.setQueryData(query.queryKey, { value });
      await writeStoredValue(storedValue, value).catch(showErrorToast);
    },
    [queryClient, storedValue, erasureCount],
  );

  return {
    value: data ? data.value : storedValue.defaultValue,
    isLoaded: data !== undefined,
    updateValue,
  };
}
