import { Image } from 'expo-image';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';

import { getInitial } from '@/core/domain/displayText';
import { radii, tones, useTheme, type Tone } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

const AVATAR_TONES: Tone[] = ['secondary', 'success', 'warning', 'primary', 'info'];

/** The same `id` always gets the same tone. */
export function getAvatarTone(id: string): Tone {
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'neutral';
}

interface AvatarProps {
  id: string;
  /** Without a name, the avatar is a gray silhouette. */
  name?: string;
  photoUrl?: string | null;
  size?: number;
}

export function Avatar({ id, name, photoUrl, size = 40 }: AvatarProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[name ? getAvatarTone(id) : 'neutral'];
  const initial = getInitial(name ?? '');
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      {initial ? (
        <Text
          variant="subheading"
          color={foreground}
          maxFontSizeMultiplier={1}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
        >
          {initial}
        </Text>
      ) : (
        <Icon icon={UserRound} color={foreground} size={size / 2} />
      )}
      {/* The disk cache would keep members' photos on the phone after sign-out. */}
      {!!photoUrl && (
        <Image
          source={photoUrl}
          accessibilityLabel=""
          cachePolicy="memory"
          recyclingKey={id}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
