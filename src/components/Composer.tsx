import { hasVisibleCharacter } from '@emmaus/contracts/text';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { View } from 'react-native';

import { createThemedStyles, layout, radii, spacing } from '@/theme';

import { CharacterCounter } from './CharacterCounter';
import { FieldMessage } from './Field';
import { playLightHaptic } from './haptics';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface ComposerProps {
  /** Both the placeholder and the accessible name. */
  label: string;
  value: string;
  limit: number;
  isBusy?: boolean;
  onChangeText: (text: string) => void;
  onSend: () => void;
}

/** The input and send button in the footer of a room or a thread. */
export function Composer({ label, value, limit, isBusy, onChangeText, onSend }: ComposerProps) {
  const styles = useStyles();
  const isTooLong = value.trim().length > limit;
  return (
    <View style={styles.composer}>
      <CharacterCounter text={value} limit={limit} />
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label={label}
          placeholder={label}
          value={value}
          onChangeText={onChangeText}
          style={styles.input}
        />
        <IconButton
          icon={ArrowUp}
          label="Send"
          variant="brand"
          isBusy={isBusy}
          isDisabled={isTooLong || !hasVisibleCharacter(value)}
          onPress={() => {
            playLightHaptic();
            onSend();
          }}
        />
      </View>
      {isTooLong && (
        <FieldMessage error={`Use at most ${limit.toLocaleString('en-US')} characters.`} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    minHeight: layout.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.hero,
  },
}));
