import type { LiveTalk } from '@emmaus/contracts/liveTalks';
import { router } from 'expo-router';
import Radio from 'lucide-react-native/icons/radio';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useNow } from '@/core/presentation/hooks/useNow';
import { useOptionalMember } from '@/features/auth/presentation/hooks/useAccount';

import { TalkAccessory } from './TalkAccessory';
import { formatTalkTime } from '../../domain/talkText';
import { useActiveTalks } from '../hooks/useActiveTalks';
import { useTalkState } from '../hooks/useTalkState';

/** The next talk in any room. It starts one listener for a member, and none for anyone else. */
export function NextTalkCard() {
  return useOptionalMember() && <NextTalkLoader />;
}

function NextTalkLoader() {
  const [talk] = useActiveTalks(null);
  return talk && <TalkCard talk={talk} />;
}

function TalkCard({ talk }: { talk: LiveTalk }) {
  const now = useNow();
  const state = useTalkState(talk);
  return (
    <Card isFlush>
      <ListRow
        icon={Radio}
        tone="primary"
        title={talk.topic}
        subtitle={`Live talk · ${formatTalkTime(talk, state, now)}`}
        action={<TalkAccessory talk={talk} />}
        onPress={() => router.push(`/rooms/${talk.roomId}`)}
      />
    </Card>
  );
}
