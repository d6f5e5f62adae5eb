import { POST_MAX_LENGTH } from '@emmaus/contracts/wall';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import Copy from 'lucide-react-native/icons/copy';
import PenLine from 'lucide-react-native/icons/pen-line';
import Share2 from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { playLightHaptic } from '@/components/haptics';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { showErrorToast } from '@/core/presentation/showErrorToast';
import { useServices } from '@/services/ServicesContext';
import { BAR_MAX_FONT_SCALE, createThemedStyles, radii, spacing } from '@/theme';

import { getBookmarkedVerseNumbers } from '../../domain/bookmarks';
import { formatPassage, formatQuotation, type Excerpt } from '../../domain/passage';
import { useBookmarks } from '../hooks/useBookmarks';

export function SelectionPanel({
  selection,
  onClose,
}: {
  selection: Excerpt;
  onClose: () => void;
}) {
  const styles = useStyles();
  const { sharing } = useServices();
  const { bookmarks, addBookmark, removeBookmark } = useBookmarks();
  const reference = formatPassage(selection);
  const quotation = formatQuotation(selection);
  const bookmarkedVerseNumbers = getBookmarkedVerseNumbers(bookmarks, selection);
  const isBookmarked = selection.verseNumbers.every((verse) =>
    bookmarkedVerseNumbers.includes(verse),
  );

  // Nested text has no selected state for a screen reader to report.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${reference} selected. Actions are at the bottom.`);
  }, [reference]);

  function toggleBookmark() {
    playLightHaptic();
    showToast(isBookmarked ? 'Bookmark removed' : `${reference} bookmarked`);
    void (isBookmarked ? removeBookmark(selection) : addBookmark(selection));
    onClose();
  }

  function copySelection() {
    setStringAsync(quotation).then(() => showToast(`${reference} copied`), showErrorToast);
    onClose();
  }

  function shareSelection() {
    sharing.shareText(quotation).catch(showErrorToast);
  }

  function startPost() {
    if (quotation.length > POST_MAX_LENGTH) {
      return showToast('That is too long for a post. Select fewer verses.', 'error');
    }
    router.push({ pathname: '/new-post', params: { text: quotation } });
  }

  const actions = [
    {
      label: isBookmarked ? 'Unmark' : 'Bookmark',
      icon: isBookmarked ? BookmarkX : Bookmark,
      onPress: toggleBookmark,
    },
    { label: 'Copy', icon: Copy, onPress: copySelection },
    { label: 'Share', icon: Share2, onPress: shareSelection },
    { label: 'Write', icon: PenLine, onPress: startPost },
  ];
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: BAR_MAX_FONT_SCALE };
  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <Text {...lineProps} variant="subheading" style={styles.reference}>
          {reference}
        </Text>
        <IconButton
          icon={X}
          label="Clear selection"
          variant="plain"
          color="textSecondary"
          onPress={onClose}
        />
      </View>
      <View style={styles.row}>
        {actions.map(({ label, icon, onPress }) => (
          <Touchable key={label} label={label} onPress={onPress} style={styles.action}>
            <Icon icon={icon} />
            <Text {...lineProps} variant="tag" adjustsFontSizeToFit>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  panel: {
    marginHorizontal: -spacing.sm,
    padding: spacing.md,
    paddingTop: spacing.xs,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.hero,
    borderWidth: 1,
    boxShadow: shadows.floating,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  reference: { flex: 1, marginLeft: spacing.sm },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.control,
  },
}));
