import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import { runCommand } from '../../scripts/runCommand';

const runningProcesses = new Set<ChildProcess>();

/** Starts a process that `runWithProcesses` stops. */
export function startProcess(command: string, args: string[], options: SpawnOptions): ChildProcess {
  const child = spawn(command, args, options);
  runningProcesses.add(child);
  child.once('exit', () => runningProcesses.delete(child));
  return child;
}

export async function waitForExit(child: ChildProcess): Promise<number> {
  if (runningProcesses.has(child)) await once(child, 'exit');
  return child.exitCode ?? 1;
}

async function stopProcesses(): Promise<void> {
  const children = [...runningProcesses];
  for (const child of children) child.kill('SIGINT');
  await Promise.all(children.map(waitForExit));
}

function waitForInterrupt(): Promise<number> {
  return new Promise((resolve) => {
    // The handlers stay registered, so that a second Ctrl-C cannot leave an emulator running.
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(130));
  });
}

/** Runs `main`, and stops its processes when it returns, throws or is interrupted. */
export function runWithProcesses(main: () => Promise<number | void>): void {
  runCommand(() => Promise.race([main(), waitForInterrupt()]).finally(stopProcesses));
}
