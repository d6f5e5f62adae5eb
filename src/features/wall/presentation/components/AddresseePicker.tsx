import { addresseeSchema, type Addressee } from '@emmaus/contracts/wall';
import Church from 'lucide-react-native/icons/church';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Sun from 'lucide-react-native/icons/sun';
import UsersRound from 'lucide-react-native/icons/users-round';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { spacing } from '@/theme';

import { ADDRESSEE_LABELS } from '../wallOptions';

const LABEL = 'Addressed to';
const ICONS = { all: UsersRound, pope: Church, god: Sun, anyone: HeartHandshake };

interface AddresseePickerProps {
  value: Addressee;
  onChange: (addressee: Addressee) => void;
}

export function AddresseePicker({ value, onChange }: AddresseePickerProps) {
  return (
    <Field label={LABEL}>
      <View role="radiogroup" aria-label={LABEL} style={styles.grid}>
        {addresseeSchema.options.map((addressee) => (
          <View key={addressee} style={styles.cell}>
            <Chip
              role="radio"
              icon={ICONS[addressee]}
              label={ADDRESSEE_LABELS[addressee]}
              isSelected={addressee === value}
              onPress={() => onChange(addressee)}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  cell: { flexGrow: 1, minWidth: '48%' },
});
