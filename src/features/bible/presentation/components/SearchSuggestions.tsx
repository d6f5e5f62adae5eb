import Anchor from 'lucide-react-native/icons/anchor';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Moon from 'lucide-react-native/icons/moon';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ListGroup';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { Note } from '@/components/Note';
import { spacing } from '@/theme';

import { formatPassage, type Passage } from '../../domain/passage';
import { openPassage } from '../openPassage';

const SUGGESTIONS: (ListRowProps & { passage: Passage })[] = [
  {
    title: 'Wonderfully made',
    icon: Sparkles,
    tone: 'warning',
    passage: { book: 'Ps', chapter: 139, verseNumbers: [13, 14] },
  },
  {
    title: 'Nothing can separate us',
    icon: Anchor,
    tone: 'info',
    passage: { book: 'Rom', chapter: 8, verseNumbers: [38, 39] },
  },
  {
    title: 'No fear in love',
    icon: Heart,
    tone: 'primary',
    passage: { book: '1John', chapter: 4, verseNumbers: [18, 19] },
  },
  {
    title: 'I will give you rest',
    icon: Moon,
    tone: 'success',
    passage: { book: 'Matt', chapter: 11, verseNumbers: [28, 29, 30] },
  },
  {
    title: 'The road to Emmaus',
    icon: Footprints,
    tone: 'secondary',
    passage: { book: 'Luke', chapter: 24, verseNumbers: [13, 14, 15] },
  },
];

export function SearchSuggestions() {
  return (
    <View style={styles.suggestions}>
      <Note icon={Lightbulb}>Type a word, a line you remember, or a reference like John 3:16.</Note>
      <ListGroup title="Places to begin">
        {SUGGESTIONS.map(({ passage, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            subtitle={formatPassage(passage)}
            onPress={() => openPassage(passage)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { gap: spacing.md },
});
