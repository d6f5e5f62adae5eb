import { defineSecret, defineString } from 'firebase-functions/params';
import { createTransport } from 'nodemailer';

/** A function that calls `sendMail` must list this in its `secrets`. */
export const smtpUrl = defineSecret('SMTP_URL');

const mailFrom = defineString('MAIL_FROM', {
  description: 'Sender of all e-mail. Its name and domain should not reveal whom the app is for.',
});

// Below the app's 10 s timeout, so that the app can name the cause.
const SMTP_TIMEOUT_MS = 8000;

export async function sendMail(message: {
  to: string;
  subject: string;
  text: string;
}): Promise<void> {
  const transport = createTransport({
    url: smtpUrl.value(),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({ from: mailFrom.value(), ...message });
}
