import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useServices } from '@/services/ServicesContext';
import { createThemedStyles, spacing } from '@/theme';

import { signInWithPasskey } from '../../data/passkeys.repository';
import { useIsPasskeySupported } from '../hooks/useIsPasskeySupported';

/** Absent where the phone cannot use passkeys. */
export function PasskeySignInButton() {
  const styles = useStyles();
  const services = useServices();
  const isSupported = useIsPasskeySupported();
  const signIn = useMutation({ mutationFn: () => signInWithPasskey(services) });
  if (!isSupported) return null;

  // The screen stays open after a success until the profile has been read.
  const isSigningIn = signIn.isPending || signIn.data === true;
  return (
    <>
      <View style={styles.divider}>
        <View style={styles.rule} />
        <Text variant="caption" color="textSecondary">
          or
        </Text>
        <View style={styles.rule} />
      </View>
      <Button
        label="Use a passkey"
        icon={KeyRound}
        variant="secondary"
        isBusy={isSigningIn}
        onPress={signIn.mutate}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
}));
