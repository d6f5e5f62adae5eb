import { createThemedStyles, radii } from '@/theme';

import { BrandGradient } from '../BrandGradient';
import { Icon, type IconComponent } from '../Icon';
import { Touchable } from '../Touchable';

export const FLOATING_BUTTON_SIZE = 56;

export interface FloatingButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

export function FloatingButton({ icon, label, onPress }: FloatingButtonProps) {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.button}>
      <BrandGradient borderRadius={FLOATING_BUTTON_SIZE / 2} />
      <Icon icon={icon} color="onBrand" size={26} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  button: {
    width: FLOATING_BUTTON_SIZE,
    height: FLOATING_BUTTON_SIZE,
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    boxShadow: shadows.brand,
  },
}));
