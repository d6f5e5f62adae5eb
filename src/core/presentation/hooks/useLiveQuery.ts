import { hashKey, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useIsOnline } from './useIsOnline';
import type { LiveSource } from '../../data/liveSource';
import type { AppError } from '../../domain/AppError';

/** How long a listener may go without the server before the screen says that it is offline. */
const DISCONNECT_TIMEOUT_MS = 8000;

export interface LiveQuery<Data> {
  /** `undefined` until the server has answered, and after an error. */
  data: Data | undefined;
  error: AppError | null;
  isOffline: boolean;
  /** Restarts the listener. */
  retry: () => Promise<void>;
}

interface CacheEntry<Data> {
  data?: Data;
  error?: AppError;
  isDisconnected?: boolean;
}

/**
 * Keeps the data of `source` in the query cache while the component is mounted; `null` listens to
 * nothing. The listener restarts when the query key or `restartKey` changes. The SDK serves equal
 * queries from one server listener.
 */
export function useLiveQuery<Data>(
  source: LiveSource<Data> | null,
  restartKey?: number,
): LiveQuery<Data> {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [retryCount, setRetryCount] = useState(0);
  const { data: entry } = useQuery<CacheEntry<Data>>({
    queryKey: source?.queryKey ?? ['inactiveSource'],
    queryFn: skipToken,
    structuralSharing: false,
  });

  const sourceRef = useRef(source);
  useEffect(() => {
    sourceRef.current = source;
  });

  const keyHash = source && hashKey(source.queryKey);
  useEffect(() => {
    if (!sourceRef.current) return;
    const { queryKey, subscribe } = sourceRef.current;
    const getData = () => queryClient.getQueryData<CacheEntry<Data>>(queryKey)?.data;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function setEntry(nextEntry: CacheEntry<Data>) {
      clearTimeout(timer);
      timer = undefined;
      queryClient.setQueryData(queryKey, nextEntry);
    }
    function startTimer() {
      timer ??= setTimeout(
        () => setEntry({ data: getData(), isDisconnected: true }),
        DISCONNECT_TIMEOUT_MS,
      );
    }

    setEntry({ data: getData() });
    startTimer();
    const unsubscribe = subscribe({
      onData: (data) => setEntry({ data }),
      onError: (error) => setEntry({ error }),
      onDisconnect: startTimer,
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [queryClient, keyHash, restartKey, retryCount]);

  const retry = useCallback(async () => setRetryCount((count) => count + 1), []);
  return {
    data: entry?.data,
    error: entry?.error ?? null,
    isOffline: !isOnline || entry?.isDisconnected === true,
    retry,
  };
}
