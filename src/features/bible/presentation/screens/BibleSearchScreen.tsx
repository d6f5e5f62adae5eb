import Info from 'lucide-react-native/icons/info';
import { useMemo } from 'react';

import { ChipRow, ChoiceChips } from '@/components/ChipRow';
import { Note } from '@/components/Note';
import { Screen } from '@/components/screen/Screen';
import { ScreenList } from '@/components/screen/ScreenList';
import { SearchField } from '@/components/SearchField';
import { SectionTitle } from '@/components/SectionTitle';
import { formatCount } from '@/core/domain/displayText';
import { NoMatches } from '@/core/presentation/components/NoMatches';
import { QueryFallback } from '@/core/presentation/components/QueryFallback';

import type { SearchResult } from '../../data/bible.repository';
import { TESTAMENT_OPTIONS } from '../../domain/books';
import { hasChapter } from '../../domain/passage';
import { parseTypedReference } from '../../domain/typedReference';
import { computeVerseId } from '../../domain/verse';
import { ReferenceResults } from '../components/ReferenceResults';
import { SearchSuggestions } from '../components/SearchSuggestions';
import { VerseMatchCard } from '../components/VerseMatchCard';
import { useVerseSearch } from '../hooks/useVerseSearch';
import { openPassage } from '../openPassage';

const SCOPE_OPTIONS = [{ value: 'both', label: 'All' }, ...TESTAMENT_OPTIONS] as const;

function ResultSummary({ terms, verses, totalCount, isApproximate }: SearchResult) {
  const hasDivineNameMatch =
    terms.some(({ asvWording }) => asvWording === 'jehovah') &&
    verses.some(({ text }) => text.includes('Jehovah'));
  return (
    <>
      <SectionTitle>
        {isApproximate ? 'Closest verses' : formatCount(totalCount, 'verse')}
      </SectionTitle>
      {isApproximate && (
        <Note icon={Info}>No verse in this translation has all of these words.</Note>
      )}
      {hasDivineNameMatch && (
        <Note icon={Info}>This translation says “Jehovah” where most say “the Lord”.</Note>
      )}
    </>
  );
}

export function BibleSearchScreen() {
  const { request, result, error, refetch, updateRequest, loadMore } = useVerseSearch();
  const { query, testament } = request;
  const terms = result?.terms ?? [];
  const reference = useMemo(() => parseTypedReference(query), [query]);
  const isReference = reference.passages.length + reference.missingBookIds.length > 0;
  const isWordSearch = isReference
    ? !!result && !result.isApproximate && result.totalCount > 0
    : terms.length > 0;

  function openTypedPassage() {
    const passage = reference.passages.find(hasChapter);
    if (passage) openPassage(passage);
  }

  function renderFallback() {
    if (error) return <QueryFallback error={error} onRetry={refetch} />;
    if (isReference) return null;
    if (!isWordSearch) return <SearchSuggestions />;
    return (
      <NoMatches query={query} onClear={() => updateRequest({ query: '', testament: 'both' })} />
    );
  }

  return (
    <Screen title="Search the Bible">
      <ScreenList
        data={isWordSearch ? result?.verses : []}
        keyExtractor={(verse) => String(computeVerseId(verse))}
        renderItem={({ item }) => <VerseMatchCard verse={item} terms={terms} />}
        onEndReached={loadMore}
        header={
          <>
            <SearchField
              label="Words or a reference"
              autoFocus
              value={query}
              onChangeText={(text) => updateRequest({ query: text })}
              onSubmitEditing={openTypedPassage}
            />
            <ReferenceResults {...reference} />
            {(isWordSearch || testament !== 'both') && (
              <ChipRow>
                <ChoiceChips
                  options={SCOPE_OPTIONS}
                  value={testament}
                  onChange={(value) => updateRequest({ testament: value })}
                />
              </ChipRow>
            )}
            {isWordSearch && !!result?.totalCount && <ResultSummary {...result} />}
          </>
        }
        ListEmptyComponent={renderFallback()}
      />
    </Screen>
  );
}
