import Info from 'lucide-react-native/icons/info';

import { Banner } from '@/components/Banner';

import { PassageCard } from './PassageCard';
import { explainMissingBook, explainMissingPassage } from '../../domain/missingText';
import { encodePassage, extractPassageOrNeighbors, type Passage } from '../../domain/passage';
import type { TypedReference } from '../../domain/typedReference';
import { useChapter } from '../hooks/useChapter';

function PassageResult({ passage }: { passage: Passage }) {
  const chapterVerses = useChapter(passage).data?.verses ?? [];
  const [firstVerse] = chapterVerses;
  const excerpt = extractPassageOrNeighbors(passage, chapterVerses);
  const explanation = explainMissingPassage(passage, chapterVerses);
  return (
    <>
      {explanation && <Banner icon={Info} tone="info" {...explanation} />}
      {firstVerse && (
        <PassageCard passage={excerpt} lineLimit={6}>
          {excerpt.text || firstVerse.text}
        </PassageCard>
      )}
    </>
  );
}

export function ReferenceResults({ passages, missingBookIds }: TypedReference) {
  return (
    <>
      {missingBookIds.map((osisId) => (
        <Banner key={osisId} icon={Info} tone="info" {...explainMissingBook(osisId)} />
      ))}
      {passages.map((passage) => (
        <PassageResult key={encodePassage(passage)} passage={passage} />
      ))}
    </>
  );
}
