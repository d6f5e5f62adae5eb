import { Fragment, memo } from 'react';
import { Text as NestedText } from 'react-native';

import { Text } from '@/components/Text';
import { createThemedStyles, fonts, spacing, typography } from '@/theme';

import type { Paragraph } from '../../domain/paragraphs';

// Nested text cannot shift its baseline on a phone, so a verse number uses the font's own glyphs.
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const NARROW_NO_BREAK_SPACE = '\u202F';

function formatVerseNumber(verseNumber: number): string {
  const digits = String(verseNumber).replace(/\d/g, (digit) =>
    SUPERSCRIPT_DIGITS.charAt(Number(digit)),
  );
  return digits + NARROW_NO_BREAK_SPACE;
}

export function getScriptureSize(textSizePercent: number) {
  const { fontSize, lineHeight } = typography.scripture;
  const scale = textSizePercent / 100;
  return { fontSize: Math.round(fontSize * scale), lineHeight: Math.round(lineHeight * scale) };
}

interface VerseParagraphProps {
  paragraph: Paragraph;
  textSizePercent: number;
  selectedVerseNumbers: number[];
  bookmarkedVerseNumbers: number[];
  onVersePress: (verseNumber: number) => void;
}

export const VerseParagraph = memo(function VerseParagraph({
  paragraph,
  textSizePercent,
  selectedVerseNumbers,
  bookmarkedVerseNumbers,
  onVersePress,
}: VerseParagraphProps) {
  const styles = useStyles();
  return (
    <>
      {paragraph.heading && (
        <Text
          role="heading"
          variant="label"
          color="textSecondary"
          align="center"
          style={styles.heading}
        >
          {paragraph.heading}
        </Text>
      )}
      <Text variant="scripture" style={getScriptureSize(textSizePercent)}>
        {paragraph.verses.map(({ verse, text }) => (
          <Fragment key={verse}>
            <NestedText
              // TalkBack can focus nested text only if it is a link.
              role="link"
              suppressHighlighting
              onPress={() => onVersePress(verse)}
              style={[
                bookmarkedVerseNumbers.includes(verse) && styles.bookmarked,
                selectedVerseNumbers.includes(verse) && styles.selected,
              ]}
            >
              <NestedText
                style={[
                  styles.verseNumber,
                  selectedVerseNumbers.includes(verse) && styles.selectedNumber,
                ]}
              >
                {formatVerseNumber(verse)}
              </NestedText>
              {text}
            </NestedText>{' '}
          </Fragment>
        ))}
      </Text>
    </>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { marginTop: spacing.xs, marginBottom: spacing.md },
  verseNumber: { color: colors.primary, fontFamily: fonts.bold },
  selectedNumber: { color: colors.secondary },
  bookmarked: { backgroundColor: colors.warningMuted },
  selected: {
    backgroundColor: colors.secondaryMuted,
    textDecorationColor: colors.secondary,
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
  },
}));
