import { runChatStress } from './runChatStress';

it('stores each acknowledged message once and in one order for all, while connections drop', async () => {
  expect(await runChatStress(5, 8)).toEqual({
    // Three of the 40 requests are lost and never retried.
    acknowledgedCount: 37,
    faults: {
      lostCount: 0,
      duplicateCount: 0,
      unacknowledgedStoredCount: 0,
      extraQuotaUseCount: 0,
      misorderedSnapshotCount: 0,
      divergentHistoryCount: 0,
    },
  });
});
