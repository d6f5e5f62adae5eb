import { useSharingState } from './useSharingState';

/**
 * Returns a function that turns sharing off and waits for the server to delete the row. It rejects
 * only if a position that this phone uploaded may still be visible.
 */
export function useStopSharing(): () => Promise<void> {
  const { state, turnOff, deleteRow } = useSharingState();
  return async function stopSharing() {
    await turnOff();
    try {
      await deleteRow();
    } catch (error) {
      if (state.rowState !== 'absent') throw error;
    }
  };
}
