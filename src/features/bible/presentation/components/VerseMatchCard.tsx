import { memo } from 'react';
import { Text as NestedText } from 'react-native';

import { createThemedStyles, fonts } from '@/theme';

import { PassageCard } from './PassageCard';
import { splitByMatches, type SearchTerm } from '../../domain/searchTerms';
import type { Verse } from '../../domain/verse';

export const VerseMatchCard = memo(function VerseMatchCard({
  verse,
  terms,
}: {
  verse: Verse;
  terms: SearchTerm[];
}) {
  const styles = useStyles();
  return (
    <PassageCard passage={{ ...verse, verseNumbers: [verse.verse] }}>
      {splitByMatches(verse.text, terms).map(({ text, isMatch }, index) =>
        isMatch ? (
          <NestedText key={index} style={styles.match}>
            {text}
          </NestedText>
        ) : (
          text
        ),
      )}
    </PassageCard>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  match: {
    color: colors.warning,
    backgroundColor: colors.warningMuted,
    fontFamily: fonts.serifMedium,
  },
}));
