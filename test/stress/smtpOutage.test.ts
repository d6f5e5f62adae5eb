import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import * as logger from 'firebase-functions/logger';

import { requestSignInCode } from '../../functions/src/auth';
import { clearBackend } from '../support/emulators';
import { runCallable } from '../support/runCallable';

jest.mock('firebase-functions/logger');

/** Hangs up on every client, as a server that is stopping does. */
const stoppingServer = createServer((socket) => socket.end('421 Shutting down\r\n'));

beforeAll(async () => {
  await once(stoppingServer.listen(0, '127.0.0.1'), 'listening');
  process.env.SMTP_URL = `smtp://127.0.0.1:${(stoppingServer.address() as AddressInfo).port}`;
});
afterAll(() => stoppingServer.close());
beforeEach(() => clearBackend());

function requestCode() {
  return runCallable(requestSignInCode, null, { email: 'maria@example.org' });
}

it('names the cause when the SMTP server has stopped', async () => {
  await expect(requestCode()).rejects.toMatchObject({ details: { code: 'email-not-sent' } });
});

it('logs neither the address nor the code', async () => {
  await expect(requestCode()).rejects.toThrow();

  expect(logger.error).toHaveBeenLastCalledWith('sendMail failed', { code: 'EPROTOCOL' });
});
