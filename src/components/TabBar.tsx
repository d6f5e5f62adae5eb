import { View } from 'react-native';

import { BAR_MAX_FONT_SCALE, createThemedStyles, layout, radii, spacing } from '@/theme';

import { BlurBackground } from './BlurBackground';
import { Icon, type IconComponent } from './Icon';
import { useBottomMargin } from './screen/screenLayout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Tab {
  name: string;
  label: string;
  icon: IconComponent;
  hasUnread?: boolean;
}

interface TabBarProps {
  tabs: Tab[];
  selectedName: string | undefined;
  onSelect: (name: string) => void;
}

export function TabBar({ tabs, selectedName, onSelect }: TabBarProps) {
  const styles = useStyles();
  const bottom = useBottomMargin();
  return (
    <View style={[styles.frame, { bottom }]}>
      <View role="tablist" style={styles.capsule}>
        <BlurBackground variant="bar" />
        {tabs.map(({ name, label, icon, hasUnread }) => {
          const color = name === selectedName ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={name}
              role="tab"
              label={hasUnread ? `${label}, unread messages` : label}
              aria-selected={name === selectedName}
              onPress={() => onSelect(name)}
              style={styles.tab}
            >
              <View>
                <Icon icon={icon} color={color} size={24} />
                {hasUnread && <View style={styles.unreadDot} />}
              </View>
              <Text variant="tag" color={color} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  frame: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  capsule: {
    width: '100%',
    maxWidth: 540,
    height: layout.tabBarHeight,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderColor: colors.border,
    borderRadius: radii.pill,
    borderWidth: 1,
    boxShadow: shadows.floating,
    overflow: 'hidden',
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  unreadDot: {
    position: 'absolute',
    top: -3,
    right: -5,
    width: 12,
    height: 12,
    backgroundColor: colors.primary,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
}));
