import { MINUTE_MS } from '@emmaus/contracts/time';
import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { useServices } from '@/services/ServicesContext';

import { showErrorToast } from './showErrorToast';
import { reconnectFirestore } from '../data/liveSource';

function createQueryClient(): QueryClient {
  // In the default network mode, offline work is paused and sent later. This app queues nothing.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        staleTime: MINUTE_MS,
      },
      // A mutation that shows its error in another way replaces `onError`.
      mutations: { networkMode: 'always', onError: showErrorToast },
    },
  });
}

export function QueryProvider({ children }: { children: ReactNode }) {
  const { backend, network } = useServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    let isConnected = true;
    return network.subscribe(async (isOnline) => {
      const hasReconnected = isOnline && !isConnected;
      isConnected = isOnline;
      // Queries refetch as soon as the state is online, and would fail during the reconnection.
      if (hasReconnected) await reconnectFirestore(backend);
      onlineManager.setOnline(isConnected);
    });
  }, [backend, network]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
