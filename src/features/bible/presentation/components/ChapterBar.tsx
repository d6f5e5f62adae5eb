import { router } from 'expo-router';
import BookBookmark from 'lucide-react-native/icons/book-bookmark';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { createThemedStyles, radii, spacing } from '@/theme';

import { getAdjacentChapter } from '../../domain/passage';
import type { ChapterReference } from '../../domain/verse';
import { useChapter } from '../hooks/useChapter';

interface ChapterBarProps {
  current: ChapterReference;
  onSelect: (chapter: ChapterReference) => void;
}

function StepButton({ current, step, onSelect }: ChapterBarProps & { step: 1 | -1 }) {
  const adjacentChapter = getAdjacentChapter(current, step);
  // Prefetched, so that turning the page shows no skeleton.
  useChapter(adjacentChapter ?? current);
  return (
    <IconButton
      icon={step === 1 ? ChevronRight : ChevronLeft}
      label={step === 1 ? 'Next chapter' : 'Previous chapter'}
      variant="plain"
      color="primary"
      isDisabled={!adjacentChapter}
      onPress={() => adjacentChapter && onSelect(adjacentChapter)}
    />
  );
}

export function ChapterBar(props: ChapterBarProps) {
  const styles = useStyles();
  return (
    <View style={styles.capsule}>
      <StepButton {...props} step={-1} />
      <View style={styles.divider} />
      <IconButton
        icon={BookBookmark}
        label="Bookmarks"
        variant="plain"
        onPress={() => router.push('/bible/bookmarks')}
      />
      <View style={styles.divider} />
      <StepButton {...props} step={1} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  capsule: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.pill,
    borderWidth: 1,
    boxShadow: shadows.floating,
  },
  divider: { width: 1, height: spacing.xl, backgroundColor: colors.border },
}));
