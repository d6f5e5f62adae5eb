import { requestEmulator } from './emulators';
import { testPorts } from './ports';
import { waitUntil } from './waitUntil';

interface Email {
  id: string;
  subject: string;
  text: string;
  time: string;
  from: { address: string; name: string }[];
  to: { address: string }[];
}

/** Oldest first. */
export async function listEmails(recipient: string): Promise<Email[]> {
  const emails: Email[] = await (await requestEmulator(testPorts.inbox, '/api/email')).json();
  return emails.filter(({ to }) => to.some(({ address }) => address === recipient));
}

/** Waits for a sign-in e-mail to `recipient`, deletes it and returns its code. */
export async function takeSignInCode(recipient: string): Promise<string> {
  const email = await waitUntil(async () =>
    (await listEmails(recipient)).findLast(({ text }) => /\d{6}/.test(text)),
  );
  await requestEmulator(testPorts.inbox, `/api/email/${email.id}`, { method: 'DELETE' });
  return email.text.match(/\d{6}/)![0];
}
