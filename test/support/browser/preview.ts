import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { getPackageBinary, ROOT_DIRECTORY } from '../../../dev/launcher/paths';
import { testPorts } from '../ports';

const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
const PREVIEW_DIRECTORY = path.join(DEV_DIRECTORY, `out/preview-${testPorts.app}`);

/** Passkeys need a domain name, so the preview is opened as `localhost`. */
export const PREVIEW_URL = `http://localhost:${testPorts.app}`;

export const EXPORT_ENVIRONMENT: NodeJS.ProcessEnv = {
  ...process.env,
  NODE_ENV: 'production',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Exports the dev entry for the browser. */
export async function buildPreview(): Promise<void> {
  await promisify(execFile)(
    getPackageBinary('expo'),
    ['export', '--platform', 'web', '--no-minify', '--output-dir', PREVIEW_DIRECTORY],
    {
      cwd: DEV_DIRECTORY,
      env: EXPORT_ENVIRONMENT,
    },
  );
}

export async function servePreview(): Promise<Server> {
  const server = createServer(sirv(PREVIEW_DIRECTORY, { single: true, dev: true, dotfiles: true }));
  await once(server.listen(testPorts.app, '127.0.0.1'), 'listening');
  return server;
}
