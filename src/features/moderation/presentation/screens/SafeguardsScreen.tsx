import { moderationSettingsSchema, type ModerationSettings } from '@emmaus/contracts/moderation';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/screen/Screen';
import { ScreenList } from '@/components/screen/ScreenList';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { SearchField } from '@/components/SearchField';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { isolateText } from '@/core/domain/displayText';
import { foldText } from '@/core/domain/search';
import { NoMatches } from '@/core/presentation/components/NoMatches';
import { OfflineNotice } from '@/core/presentation/components/OfflineNotice';
import { QueryFallback } from '@/core/presentation/components/QueryFallback';
import { useLiveQuery } from '@/core/presentation/hooks/useLiveQuery';
import { EditorGate } from '@/features/editor/presentation/components/EditorGate';
import { useServices } from '@/services/ServicesContext';

import { createModerationSettingsSource } from '../../data/moderationSettings.repository';
import { AddWordsSheet } from '../components/AddWordsSheet';
import { PostingPauseRow } from '../components/PostingPauseRow';
import { useUpdateModerationSettings } from '../hooks/useModerationActions';

const TITLE = 'Safeguards';
const DEFAULT_SETTINGS = moderationSettingsSchema.parse({});
const MAX_WORDS_WITHOUT_SEARCH = 10;

export function SafeguardsScreen() {
  return (
    <EditorGate title={TITLE}>
      <Screen title={TITLE}>
        <SettingsLoader />
      </Screen>
    </EditorGate>
  );
}

function SettingsLoader() {
  const { backend } = useServices();
  const { data, error, isOffline, retry } = useLiveQuery(createModerationSettingsSource(backend));
  if (data === undefined) {
    return (
      <ScreenScrollView>
        <QueryFallback error={error} isOffline={isOffline} onRetry={retry} />
      </ScreenScrollView>
    );
  }
  return <Safeguards settings={data ?? DEFAULT_SETTINGS} isOffline={isOffline} />;
}

function Safeguards({ settings, isOffline }: { settings: ModerationSettings; isOffline: boolean }) {
  const { blockedWords, isNewAccountPostingPaused } = settings;
  const removal = useUpdateModerationSettings();
  const [query, setQuery] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const foldedQuery = foldText(query);

  function removeWord(word: string) {
    removal.mutate(
      { wordsToRemove: [word] },
      { onSuccess: () => showToast(`“${isolateText(word)}” is allowed again`) },
    );
  }

  return (
    <>
      <ScreenList
        data={
          query ? blockedWords.filter((word) => foldText(word).includes(foldedQuery)) : blockedWords
        }
        keyExtractor={(word) => word}
        header={
          <>
            {isOffline && <OfflineNotice message="Reconnect to change these settings." />}
            <ListGroup title="During a raid">
              <PostingPauseRow isPaused={isNewAccountPostingPaused} />
            </ListGroup>
            <SectionTitle>{`Blocked words · ${blockedWords.length}`}</SectionTitle>
            <Text variant="bodySmall" color="textSecondary">
              Members are asked to reword anything that has one of these. Only whole words match,
              whatever their capitals or accents.
            </Text>
            <Button label="Add words" icon={Plus} onPress={() => setIsAdding(true)} />
            {(blockedWords.length > MAX_WORDS_WITHOUT_SEARCH || query !== '') && (
              <SearchField label="Search blocked words" value={query} onChangeText={setQuery} />
            )}
          </>
        }
        ListEmptyComponent={
          query ? (
            <NoMatches query={query} onClear={() => setQuery('')} />
          ) : (
            <Text variant="bodySmall" color="textSecondary" align="center">
              No words are blocked yet.
            </Text>
          )
        }
        renderItem={({ item: word }) => (
          <Card isFlush>
            <ListRow
              title={word}
              action={
                <IconButton
                  icon={X}
                  label={`Remove ${isolateText(word)}`}
                  variant="plain"
                  color="textSecondary"
                  isBusy={removal.isPending && removal.variables.wordsToRemove?.includes(word)}
                  onPress={() => removeWord(word)}
                />
              }
            />
          </Card>
        )}
      />
      <AddWordsSheet
        blockedWords={blockedWords}
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
      />
    </>
  );
}
