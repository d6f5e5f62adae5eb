import { onSchedule } from 'firebase-functions/scheduler';

import { sendEditorNotification } from './editorNotification';
import { deleteExpiredReports, deleteExpiredSuspendedEmails } from './retention';
import { smtpUrl } from '../core/mail';

export const notifyEditors = onSchedule({ schedule: 'every 5 minutes', secrets: [smtpUrl] }, () =>
  sendEditorNotification(Date.now()),
);

export const deleteExpiredModerationRecords = onSchedule('every 24 hours', async () => {
  await deleteExpiredReports(Date.now());
  await deleteExpiredSuspendedEmails(Date.now());
});
