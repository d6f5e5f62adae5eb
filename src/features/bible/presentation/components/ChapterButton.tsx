import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { BAR_MAX_FONT_SCALE, createThemedStyles, layout, radii, spacing } from '@/theme';

import { formatPassage, getCitedBookName } from '../../domain/passage';
import type { ChapterReference } from '../../domain/verse';

/** A long book name is truncated, and the chapter number never is. */
export function ChapterButton({
  chapter,
  onPress,
}: {
  chapter: ChapterReference;
  onPress: () => void;
}) {
  const styles = useStyles();
  const textProps = { variant: 'subheading', maxFontSizeMultiplier: BAR_MAX_FONT_SCALE } as const;
  return (
    <Touchable
      label={`${formatPassage(chapter)}, choose a book and chapter`}
      onPress={onPress}
      style={styles.button}
    >
      <Text {...textProps} numberOfLines={1} style={styles.bookName}>
        {getCitedBookName(chapter.book)}
      </Text>
      <Text {...textProps}>{chapter.chapter}</Text>
      <Icon icon={ChevronDown} size={16} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    height: layout.touchTarget,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  bookName: { flexShrink: 1 },
}));
