import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Sheet, type SheetProps } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/Toast';
import { formatCount } from '@/core/domain/displayText';

import { parseBlockedWordsInput } from '../../domain/blockedWordsForm';
import { useUpdateModerationSettings } from '../hooks/useModerationActions';

interface AddWordsSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  blockedWords: string[];
}

/** Keeps its input while closed. */
export function AddWordsSheet({ blockedWords, isOpen, onClose }: AddWordsSheetProps) {
  const update = useUpdateModerationSettings();
  const [input, setInput] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeInput(text: string) {
    setInput(text);
    setErrorMessage(undefined);
  }

  function submitWords() {
    const result = parseBlockedWordsInput(input, blockedWords);
    if ('errorMessage' in result) return setErrorMessage(result.errorMessage);
    update.mutate(
      { wordsToAdd: result.words },
      {
        onSuccess() {
          setInput('');
          onClose();
          showToast(`Added ${formatCount(result.words.length, 'entry', 'entries')}`);
        },
      },
    );
  }

  return (
    <Sheet title="Add blocked words" isOpen={isOpen} onClose={onClose}>
      <TextField
        label="Words or phrases"
        hint="Separate them with commas or new lines."
        error={errorMessage}
        value={input}
        onChangeText={changeInput}
        autoCapitalize="none"
        autoCorrect={false}
        multiline
      />
      <Button label="Add to the list" icon={Plus} isBusy={update.isPending} onPress={submitWords} />
    </Sheet>
  );
}
