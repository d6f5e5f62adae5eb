import { router, type Href } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Checkbox } from '@/components/Checkbox';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { layout, spacing } from '@/theme';

interface ConsentCardProps {
  value: boolean;
  onChange: (value: boolean) => void;
  error?: string;
}

function PolicyLink({ label, href }: { label: string; href: Href }) {
  return (
    <Touchable role="link" label={label} onPress={() => router.push(href)} style={styles.link}>
      <Text variant="label" color="secondary" style={styles.linkLabel}>
        {label}
      </Text>
    </Touchable>
  );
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
      <View style={styles.links}>
        <PolicyLink label="Community guidelines" href="/about/guidelines" />
        <PolicyLink label="Privacy notice" href="/about/privacy" />
      </View>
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
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginVertical: -spacing.sm,
  },
  link: { minHeight: layout.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  linkLabel: { textDecorationLine: 'underline' },
});
