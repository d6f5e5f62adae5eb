import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Checkbox } from '@/components/Checkbox';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

interface ConsentCardProps {
  value: boolean;
  onChange: (value: boolean) => void;
  error?: string;
}

export function ConsentCard(checkboxProps: ConsentCardProps) {
  return (
    <Card>
      <View style={styles.heading}>
        <Icon icon={ShieldCheck} color="success" />
        <Text role="heading" variant="subheading" style={styles.title}>
          Before you join
        </Text>
      </View>
      <Text variant="bodySmall" color="textSecondary">
        Having an account can reveal your faith, sexual orientation or gender identity. Anyone can
        join, and every member can see your profile and what you post. You can delete your account
        at any time.
      </Text>
      <Checkbox
        {...checkboxProps}
        label="I agree that Emmaus stores this about me, and I accept the community guidelines."
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
