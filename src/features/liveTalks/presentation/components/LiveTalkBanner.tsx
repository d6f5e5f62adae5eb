import { getTalkState, type LiveTalk } from '@emmaus/contracts/liveTalks';
import { router } from 'expo-router';
import Radio from 'lucide-react-native/icons/radio';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionSheet } from '@/components/ActionSheet';
import { BrandGradient } from '@/components/BrandGradient';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { isolateText } from '@/core/domain/displayText';
import { useNow } from '@/core/presentation/hooks/useNow';
import { useMemberName } from '@/features/members/presentation/hooks/useProfile';
import { BAR_MAX_FONT_SCALE, brand, radii, spacing } from '@/theme';

import { TalkAccessory } from './TalkAccessory';
import { formatTalkTime } from '../../domain/talkText';
import { useActiveTalks } from '../hooks/useActiveTalks';
import { useTalkState } from '../hooks/useTalkState';

function openAnnouncement(talk: LiveTalk): void {
  router.push(`/posts/${talk.postId}`);
}

/** A room's next talk. A press opens its announcement, or a list when the room has several talks. */
export function LiveTalkBanner({ roomId }: { roomId: string }) {
  const now = useNow();
  const talks = useActiveTalks(roomId);
  const [isListOpen, setIsListOpen] = useState(false);
  const [nextTalk, ...laterTalks] = talks;
  if (!nextTalk) return null;
  return (
    <>
      <TalkBanner
        talk={nextTalk}
        laterTalkCount={laterTalks.length}
        onPress={() => (laterTalks.length > 0 ? setIsListOpen(true) : openAnnouncement(nextTalk))}
      />
      <ActionSheet
        title="Next live talks here"
        isOpen={isListOpen}
        onClose={() => setIsListOpen(false)}
        actions={talks.map((talk, index) => ({
          label: `${index + 1}. ${isolateText(talk.topic)}`,
          description: `${talk.durationMin} min · ${formatTalkTime(talk, getTalkState(talk, now), now)}`,
          icon: Radio,
          onPress: () => openAnnouncement(talk),
        }))}
      />
    </>
  );
}

interface TalkBannerProps {
  talk: LiveTalk;
  laterTalkCount: number;
  onPress: () => void;
}

function TalkBanner({ talk, laterTalkCount, onPress }: TalkBannerProps) {
  const now = useNow();
  const state = useTalkState(talk);
  const hostName = useMemberName(talk.hostId);
  const details = [`Hosted by ${isolateText(hostName)}`, formatTalkTime(talk, state, now)];
  if (laterTalkCount > 0) details.push(`${laterTalkCount} more`);

  // The banner does not scroll, so unbounded text would leave no room for the messages.
  const textProps = { color: 'onBrand', maxFontSizeMultiplier: BAR_MAX_FONT_SCALE } as const;
  return (
    <View style={styles.banner}>
      <BrandGradient />
      <Touchable label={null} onPress={onPress} style={styles.content}>
        <Icon icon={Radio} color="onBrand" size={22} />
        <View style={styles.text}>
          <Text {...textProps} variant="subheading" numberOfLines={1}>
            {talk.topic}
          </Text>
          <Text {...textProps} variant="caption">
            {details.join(' · ')}
          </Text>
        </View>
      </Touchable>
      <TalkAccessory talk={talk} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    backgroundColor: brand.violet,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
