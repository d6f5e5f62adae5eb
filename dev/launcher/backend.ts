import type { ChildProcess } from 'node:child_process';
import { mkdtempSync, openSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import * as esbuild from 'esbuild';

import { getFunctionsBuildOptions } from '../../scripts/functionsBundle';
import { CommandError } from '../../scripts/runCommand';
import { PROJECT_ID, type Ports } from '../ports';
import { writeEmulatorProject } from './emulatorProject';
import { getPackageBinary } from './paths';
import { assertJavaInstalled, assertPortsFree, findExecutable } from './prerequisites';
import { startProcess } from './processes';

const FIREBASE_CLI_PACKAGE = 'firebase-tools@14.27.0';

interface BackendOptions {
  ports: Ports;
  host?: string;
  /**
   * By default all functions share one process and run one call at a time, which avoids a cold start
   * of several seconds and 150 MB for each function.
   */
  isConcurrent?: boolean;
}

function startMailServer(ports: Ports, projectDirectory: string): void {
  const args = [
    '--ip=127.0.0.1',
    `--smtp=${ports.smtp}`,
    '--web-ip=127.0.0.1',
    `--web=${ports.inbox}`,
    // The default directory is shared, so clearing one inbox would break another backend's delivery.
    `--mail-directory=${path.join(projectDirectory, 'mail')}`,
    '--hide-extensions=STARTTLS',
    '--silent',
  ];
  startProcess(getPackageBinary('maildev'), args, {
    stdio: ['ignore', 'ignore', 'inherit'],
    detached: true,
  });
}

function startFirebaseCli(args: string[], projectDirectory: string, logPath: string): ChildProcess {
  const isInstalled = findExecutable('firebase') !== null;
  const logFile = openSync(logPath, 'w');
  return startProcess(
    isInstalled ? 'firebase' : 'npx',
    isInstalled ? args : ['--yes', '--ignore-scripts', FIREBASE_CLI_PACKAGE, ...args],
    {
      cwd: projectDirectory,
      stdio: ['ignore', logFile, logFile],
      // Ctrl-C must reach the CLI once, from the launcher: a second SIGINT skips its clean-up.
      detached: true,
      env: {
        ...process.env,
        // Skips the CLI's update check.
        CI: 'true',
        METADATA_SERVER_DETECTION: 'none',
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        FUNCTIONS_EMULATOR_PARALLEL: '8',
        // The CLI keeps one locator file per project id here, and several backends can run at once.
        TMPDIR: mkdtempSync(path.join(tmpdir(), 'emmaus-')),
      },
    },
  );
}

async function waitUntilReady(emulators: ChildProcess, logPath: string): Promise<void> {
  while (emulators.exitCode === null && emulators.signalCode === null) {
    const log = readFileSync(logPath, 'utf8');
    if (log.includes('Failed to load function definition')) break;
    if (log.includes('All emulators ready')) return;
    await sleep(250);
  }
  throw new CommandError(`The Firebase emulators did not start. See ${logPath}`);
}

/** Starts the Auth, Firestore and Functions emulators and the mail server. */
export async function startBackend({
  ports,
  host = '127.0.0.1',
  isConcurrent = false,
}: BackendOptions) {
  assertJavaInstalled();
  await assertPortsFree(ports, host);

  const { projectDirectory, functionsDirectory } = writeEmulatorProject(ports, host);
  const bundler = await esbuild.context(getFunctionsBuildOptions(functionsDirectory));
  await bundler.rebuild();
  await bundler.watch();

  startMailServer(ports, projectDirectory);
  const logPath = path.join(projectDirectory, 'emulators.log');
  const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  if (!isConcurrent) args.push('--inspect-functions', `${ports.inspector}`);
  const emulators = startFirebaseCli(args, projectDirectory, logPath);
  await waitUntilReady(emulators, logPath);
  return { emulators, logPath };
}
