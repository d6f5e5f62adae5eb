import Info from 'lucide-react-native/icons/info';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { Button } from '@/components/Button';
import { Note } from '@/components/Note';
import { useMember } from '@/features/auth/presentation/hooks/useAccount';
import { useOpenDirectChat } from '@/features/chat/presentation/hooks/useOpenDirectChat';

/** Whether `userId` accepts direct messages is private, so only the server's answer tells. */
export function MessageButton({ userId }: { userId: string }) {
  const { ageGroup } = useMember();
  const directChat = useOpenDirectChat();
  if (ageGroup !== 'adult') {
    return (
      <Note icon={Info}>
        Direct messages start at 18. You can still talk in discussions and on the wall.
      </Note>
    );
  }
  return (
    <Button
      label="Message"
      icon={MessageCircle}
      isBusy={directChat.isPending}
      onPress={() => directChat.mutate(userId)}
    />
  );
}
