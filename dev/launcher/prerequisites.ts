import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { CommandError } from '../../scripts/runCommand';

export function findExecutable(name: string): string | null {
  const { status, stdout } = spawnSync('which', [name], { encoding: 'utf8' });
  return status === 0 ? stdout.trim() : null;
}

export function assertJavaInstalled(): void {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new CommandError('Java was not found. The Firestore emulator needs Java 17 or later.');
  }
}

export async function assertPortsFree(ports: Record<string, number>, host: string): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer().listen(port, host);
    try {
      await once(server, 'listening');
    } catch {
      throw new CommandError(
        `Port ${port} (${name}) is in use. Stop the program that holds it, or set EMMAUS_BASE_PORT.`,
      );
    }
    await once(server.close(), 'close');
  }
}
