import { MINUTE_MS } from '@emmaus/contracts/time';
import type { ScheduleFunction } from 'firebase-functions/scheduler';

/** The Functions emulator has no timer. Call `connectAdmin` first: the functions run in this process. */
async function runScheduledFunctions(): Promise<void> {
  const scheduledFunctions: Record<
    string,
    ScheduleFunction
  > = require('../../functions/src/scheduled');
  for (const [name, scheduledFunction] of Object.entries(scheduledFunctions)) {
    try {
      await scheduledFunction.run({ scheduleTime: new Date().toISOString() });
    } catch (error) {
      console.error(`Scheduled function ${name} failed:`, error);
    }
  }
}

/** Runs every scheduled function now and then each minute, whatever its production schedule. */
export async function startScheduler(): Promise<void> {
  await runScheduledFunctions();
  setInterval(runScheduledFunctions, MINUTE_MS);
}
