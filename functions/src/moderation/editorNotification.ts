import { DAY_MS, HOUR_MS } from '@emmaus/contracts/time';
import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { auth, firestore } from '../core/admin';
import { sendMail } from '../core/mail';
import { users } from '../core/profiles';
import { openReports, parseReport } from '../reports/reports';

/** The most that `auth.getUsers` accepts. */
const MAX_EDITOR_COUNT = 100;

// Other people may read the inbox, so the text names neither the app nor what was reported.
const NOTIFICATION = {
  subject: 'Reports are waiting for review',
  text: 'Reports are waiting for review. Please open the editor console when you can.',
};

const notificationRef = firestore.doc('moderationSettings/editorNotification');

async function isNotificationDue(now: number): Promise<boolean> {
  const lastSentAt: Timestamp | undefined = (await notificationRef.get()).get('lastSentAt');
  const lastSentTime = lastSentAt?.toMillis() ?? 0;
  if (now - lastSentTime < HOUR_MS) return false;

  const [newestReport] = (await openReports.orderBy('createdAt', 'desc').limit(1).get()).docs;
  if (!newestReport) return false;
  return parseReport(newestReport).createdAt > lastSentTime || now - lastSentTime >= DAY_MS;
}

async function listEditorEmails(): Promise<string[]> {
  const editors = await users
    .where('role', '==', 'editor')
    .where('status', '==', 'active')
    .limit(MAX_EDITOR_COUNT)
    .get();
  const authUsers = await auth.getUsers(editors.docs.map(({ id }) => ({ uid: id })));
  return authUsers.users.flatMap(({ email }) => email ?? []);
}

/** Sends at most hourly for new reports, and daily while older ones stay open. */
export async function sendEditorNotification(now: number): Promise<void> {
  if (!(await isNotificationDue(now))) return;

  // One message each, so that no editor learns another's address.
  const results = await Promise.allSettled(
    (await listEditorEmails()).map((to) => sendMail({ to, ...NOTIFICATION })),
  );
  const failureCount = results.filter(({ status }) => status === 'rejected').length;
  // An SMTP error message can quote the recipient, so only the count is logged.
  if (failureCount > 0) logger.error('sendMail failed for editors', { failureCount });
  // If none was delivered, the next run tries again.
  if (failureCount < results.length) {
    await notificationRef.set({ lastSentAt: Timestamp.fromMillis(now) });
  }
}
