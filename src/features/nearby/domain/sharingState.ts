import { positionSchema } from '@emmaus/contracts/geo';
import { MINUTE_MS } from '@emmaus/contracts/time';
import { z } from 'zod';

const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

export const sharingStateSchema = z.object({
  /** The member's choice on this phone. */
  isEnabled: z.boolean(),
  /**
   * The server's row, as far as this phone wrote it. It is `present` from before an upload is sent,
   * and `deleting` until the server acknowledges the deletion.
   */
  rowState: z.enum(['absent', 'present', 'deleting']),
  lastUpload: z.object({ position: positionSchema, time: z.number() }).nullable(),
});

export type SharingState = z.infer<typeof sharingStateSchema>;

export const INITIAL_SHARING_STATE: SharingState = {
  isEnabled: false,
  rowState: 'absent',
  lastUpload: null,
};

/** Marks the row for deletion and keeps the member's choice. */
export function withdrawShare({ isEnabled, rowState }: SharingState): SharingState {
  return { isEnabled, rowState: rowState === 'absent' ? 'absent' : 'deleting', lastUpload: null };
}

export function disableSharing(state: SharingState): SharingState {
  return { ...withdrawShare(state), isEnabled: false };
}

/** Changes nothing if an upload has started since the deletion was sent. */
export function confirmDeletion(state: SharingState): SharingState {
  return state.rowState === 'deleting' ? { ...state, rowState: 'absent' } : state;
}

export function isRefreshDue(refreshedAt: number, now: number): boolean {
  // A time in the future means that the phone's clock was corrected.
  return Math.abs(now - refreshedAt) >= REFRESH_INTERVAL_MS;
}
