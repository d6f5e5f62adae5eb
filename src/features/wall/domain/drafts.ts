import { addresseeSchema, isSamePostContent, type PostContent } from '@emmaus/contracts/wall';
import { z } from 'zod';

/**
 * A draft gets its `clientId` when it is sent, and loses it when it is edited. A retry therefore
 * stores nothing twice, even after a restart, and an edit is never mistaken for a retry.
 */
const clientIdSchema = z.string().nullable();

export const postDraftSchema = z.object({
  clientId: clientIdSchema,
  content: z.object({ addressee: addresseeSchema, text: z.string(), isQuestion: z.boolean() }),
});

export const replyDraftSchema = z.object({ clientId: clientIdSchema, text: z.string() });

type PostDraft = z.infer<typeof postDraftSchema>;

export const EMPTY_POST_DRAFT: PostDraft = {
  clientId: null,
  content: { addressee: 'all', text: '', isQuestion: false },
};

export function reviseDraft(draft: PostDraft, content: PostContent): PostDraft {
  return isSamePostContent(draft.content, content) ? draft : { clientId: null, content };
}

/** Keeps what a draft holds: `text` is appended once, and `addressee` applies to a blank draft only. */
export function applyPrefill(
  content: PostContent,
  { text = '', addressee = content.addressee }: Partial<PostContent>,
): PostContent {
  if (content.text.trim() === '') return { ...content, text, addressee };
  if (content.text.includes(text.trim())) return content;
  return { ...content, text: `${content.text.trimEnd()}\n\n${text}` };
}

/** What a member typed after `sentText` while it was being sent. */
export function getUnsentText(draftText: string, sentText: string): string {
  return draftText.startsWith(sentText) ? draftText.slice(sentText.length).trimStart() : draftText;
}
