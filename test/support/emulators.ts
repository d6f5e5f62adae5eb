import { nodeFetch } from './connection';
import { testPorts } from './ports';
import { PROJECT_ID, type Ports } from '../../dev/ports';

/** Reaches the emulators even while a test has the app offline. */
export async function requestEmulator(
  port: number,
  path: string,
  init?: RequestInit,
): Promise<Response> {
  const response = await nodeFetch(`http://127.0.0.1:${port}${path}`, {
    ...init,
    // An idle connection can be closed by the server just as it is reused.
    headers: { connection: 'close' },
  });
  if (!response.ok) throw new Error(`${path} answered with status ${response.status}`);
  return response;
}

/** Deletes every document, Auth user and e-mail. */
export async function clearBackend(ports: Ports = testPorts): Promise<void> {
  const init = { method: 'DELETE' };
  await Promise.all([
    requestEmulator(
      ports.firestore,
      `/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`,
      init,
    ),
    requestEmulator(ports.auth, `/emulator/v1/projects/${PROJECT_ID}/accounts`, init),
    requestEmulator(ports.inbox, '/api/email/all', init),
  ]);
}
