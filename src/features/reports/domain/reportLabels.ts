import type { ReportReason, ReportTarget } from '@emmaus/contracts/reports';

export const TARGET_NOUNS: Record<ReportTarget['targetType'], string> = {
  post: 'post',
  reply: 'reply',
  message: 'message',
  discussion: 'discussion',
  user: 'member',
};

export const REASON_LABELS: Record<ReportReason, string> = {
  harassment: 'Hate or harassment',
  outing: 'Outing or private details',
  sexual: 'Sexual content',
  danger: 'Someone is in danger',
  spam: 'Spam or a scam',
  other: 'Something else',
};
