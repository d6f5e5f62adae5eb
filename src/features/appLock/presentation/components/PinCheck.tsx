import { MINUTE_MS, SECOND_MS } from '@emmaus/contracts/time';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { formatCount } from '@/core/domain/displayText';
import { useNow } from '@/core/presentation/hooks/useNow';
import { useServices } from '@/services/ServicesContext';

import { PinEntry } from './PinEntry';
import { readPinFailures, verifyPin } from '../../data/pin.repository';
import { getRetryDelayMs, NO_FAILURES } from '../../domain/pin';

/** Asks for the existing PIN. Every place that asks shares one failure count. */
export function PinCheck({ title, onVerified }: { title: string; onVerified: () => void }) {
  const { clock, secureStorage } = useServices();
  const now = useNow(SECOND_MS);
  const [error, setError] = useState<string>();
  const { data: failures = NO_FAILURES, refetch: refetchFailures } = useQuery({
    queryKey: ['device', 'pinFailures'],
    queryFn: () => readPinFailures(secureStorage),
    staleTime: 0,
  });

  async function checkPin(pin: string): Promise<void> {
    setError(undefined);
    try {
      if (await verifyPin(secureStorage, pin, clock.getTime())) return onVerified();
      await refetchFailures();
      setError('That PIN isn’t right.');
    } catch {
      setError('This phone couldn’t check your PIN.');
    }
  }

  const delayMinutes = Math.ceil(getRetryDelayMs(failures, now) / MINUTE_MS);
  const isDelayed = delayMinutes > 0;
  return (
    <PinEntry
      title={title}
      hint="The six digits you chose for this app."
      error={isDelayed ? `Too many tries. Wait ${formatCount(delayMinutes, 'minute')}.` : error}
      isDisabled={isDelayed}
      onComplete={checkPin}
    />
  );
}
