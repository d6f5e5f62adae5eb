import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useScreenLayout } from '@/components/screen/screenLayout';
import { formatCount } from '@/core/domain/displayText';
import { createThemedStyles, layout, radii } from '@/theme';

interface PendingPostsButtonProps {
  postCount: number;
  onPress: () => void;
}

/** Floats over the wall, low enough to leave the filters free. */
export function PendingPostsButton({ postCount, onPress }: PendingPostsButtonProps) {
  const styles = useStyles();
  const top = useScreenLayout().contentPadding.paddingTop + layout.touchTarget;
  return (
    <View aria-live="polite" style={[styles.container, { top }]}>
      <Button
        isCompact
        icon={ArrowUp}
        label={formatCount(postCount, 'new post')}
        onPress={onPress}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  container: {
    position: 'absolute',
    alignSelf: 'center',
    borderRadius: radii.pill,
    boxShadow: shadows.brand,
  },
  button: { borderRadius: radii.pill },
}));
