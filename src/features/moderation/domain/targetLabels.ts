import { idSchema } from '@emmaus/contracts/document';
import type { ReportTarget } from '@emmaus/contracts/reports';

type TargetType = ReportTarget['targetType'];

const TARGET_LABELS: Record<TargetType, string> = {
  post: 'Post',
  reply: 'Reply',
  message: 'Message in a discussion',
  discussion: 'Discussion',
  user: 'Profile',
};

export const REMOVAL_PROMPTS: Record<TargetType, { title: string; message: string }> = {
  post: {
    title: 'Remove this post?',
    message: 'Members won’t be able to read it or its replies. This can’t be undone.',
  },
  reply: {
    title: 'Remove this reply?',
    message: 'It will be deleted for everyone. This can’t be undone.',
  },
  message: {
    title: 'Remove this message?',
    message: 'It will be deleted for everyone in the chat. This can’t be undone.',
  },
  discussion: {
    title: 'Remove this discussion?',
    message:
      'Everyone’s messages in it will be deleted, and its live talks canceled. This can’t be undone.',
  },
  user: {
    title: 'Remove this photo and bio?',
    message: 'The member keeps their name and their account. This can’t be undone.',
  },
};

export function getTargetLabel({ targetType, parentId }: ReportTarget): string {
  // A discussion has a plain id. A direct chat's id is composite, or erased.
  const isDirectMessage = targetType === 'message' && !idSchema.safeParse(parentId).success;
  return isDirectMessage ? 'Direct message' : TARGET_LABELS[targetType];
}
