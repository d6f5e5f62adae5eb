import { MESSAGE_MAX_LENGTH } from '@emmaus/contracts/chat';
import { useImperativeHandle, useMemo, type Ref } from 'react';

import { Composer } from '@/components/Composer';
import { useDraft } from '@/core/presentation/hooks/useDraft';

import { defineStoredMessageDraft } from '../../data/chat.storage';

export interface RoomComposerHandle {
  /** Keeps whatever the member has typed since. */
  prependText(text: string): void;
}

interface RoomComposerProps {
  ref: Ref<RoomComposerHandle>;
  roomId: string;
  onSend: (text: string) => void;
}

/** Holds the draft itself, so that a keystroke re-renders nothing else in the room. */
export function RoomComposer({ ref, roomId, onSend }: RoomComposerProps) {
  const storedDraft = useMemo(() => defineStoredMessageDraft(roomId), [roomId]);
  const { draft, setDraft } = useDraft(storedDraft);
  useImperativeHandle(ref, () => ({
    prependText: (text) => setDraft(`${text}\n${draft}`.trim()),
  }));

  return (
    <Composer
      label="Message"
      value={draft}
      limit={MESSAGE_MAX_LENGTH}
      onChangeText={setDraft}
      onSend={() => {
        onSend(draft.trim());
        setDraft('');
      }}
    />
  );
}
