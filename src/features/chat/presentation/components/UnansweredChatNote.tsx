import {
  getMessageAllowance,
  MAX_UNANSWERED_MESSAGES,
  type DirectChat,
} from '@emmaus/contracts/chat';
import Info from 'lucide-react-native/icons/info';

import { Note } from '@/components/Note';
import { formatCount } from '@/core/domain/displayText';
import { useMember } from '@/features/auth/presentation/hooks/useAccount';

/** Explains the limit on first messages to both sides. Draws nothing once the chat is answered. */
export function UnansweredChatNote({ chat }: { chat: DirectChat }) {
  const allowance = getMessageAllowance(chat, useMember().id);
  if (chat.unansweredCount === null) return null;

  const noun = chat.unansweredCount > 0 ? 'more message' : 'message';
  return (
    <Note icon={Info}>
      {allowance === Infinity
        ? `You don’t have to answer. Until you do, they can send only ${MAX_UNANSWERED_MESSAGES} messages.`
        : `You can send ${formatCount(allowance, noun)} until they answer.`}
    </Note>
  );
}
