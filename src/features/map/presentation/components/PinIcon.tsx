import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';

import { Icon, type IconComponent } from '@/components/Icon';
import { tones, useTheme, type Tone } from '@/theme';

import { PIN_DISC_STYLE } from './PinFrame';

/** The disc of a pin for a place, for `renderPin`. */
export function PinIcon({
  icon = MapPin,
  tone = 'primary',
}: {
  icon?: IconComponent;
  tone?: Tone;
}) {
  const { colors } = useTheme();
  return (
    <View style={[PIN_DISC_STYLE, { backgroundColor: colors[tones[tone].foreground] }]}>
      <Icon icon={icon} color="surface" size={17} />
    </View>
  );
}
