import type { Position } from '@emmaus/contracts/geo';

import type { LocationAccess } from '@/services/location/location.types';

import type { SharingState } from './sharingState';

export type RefreshOutcome = 'shared' | 'restricted' | 'no-position';

/** Whether this phone shares its position, and if not, why. */
export type SharingStatus =
  | { kind: 'shared'; position: Position }
  | { kind: 'failed'; error: unknown }
  | { kind: 'loading' | 'denied' | 'services-off' | 'off' | 'restricted' | 'no-position' };

interface SharingFacts {
  /** `undefined` until it is read, as is `state`. */
  access: LocationAccess | undefined;
  state: SharingState | undefined;
  refresh: { outcome: RefreshOutcome | undefined; error: unknown; isRunning: boolean };
}

export function resolveSharingStatus({ access, state, refresh }: SharingFacts): SharingStatus {
  if (!access || !state) return { kind: 'loading' };
  if (access === 'denied' || access === 'services-off') return { kind: access };
  if (!state.isEnabled) return { kind: 'off' };

  const { outcome, error, isRunning } = refresh;
  // The last upload stays valid while the next refresh runs, and after it fails.
  if (outcome === 'shared' && state.lastUpload) {
    return { kind: 'shared', position: state.lastUpload.position };
  }
  if (isRunning) return { kind: 'loading' };
  if (error) return { kind: 'failed', error };
  return { kind: outcome === 'restricted' || outcome === 'no-position' ? outcome : 'loading' };
}
