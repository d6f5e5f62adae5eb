import { ActivityIndicator } from 'react-native';

import { createThemedStyles, layout, radii, useTheme, type ColorName } from '@/theme';

import { BrandGradient } from './BrandGradient';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'plain' | 'brand';
  color?: ColorName;
  isFilled?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color = variant === 'brand' ? 'onBrand' : 'text',
  isFilled,
  isBusy = false,
  isDisabled = false,
}: IconButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isBusy || isDisabled}
      aria-busy={isBusy}
      style={[
        styles.button,
        variant === 'outlined' && styles.outlined,
        isDisabled && styles.disabled,
      ]}
    >
      {variant === 'brand' && <BrandGradient borderRadius={layout.touchTarget / 2} />}
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} isFilled={isFilled} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  outlined: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
  disabled: { opacity: 0.4 },
}));
