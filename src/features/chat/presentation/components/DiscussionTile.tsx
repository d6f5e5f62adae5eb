import MessagesSquare from 'lucide-react-native/icons/messages-square';

import { getAvatarTone } from '@/components/Avatar';
import { IconTile } from '@/components/IconTile';

/** A discussion keeps its color wherever it appears. */
export function DiscussionTile({ roomId, size }: { roomId: string; size?: number }) {
  return <IconTile icon={MessagesSquare} tone={getAvatarTone(roomId)} size={size} />;
}
