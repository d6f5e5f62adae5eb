import { setStringAsync } from 'expo-clipboard';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Mail from 'lucide-react-native/icons/mail';
import { Linking, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Note } from '@/components/Note';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useServices } from '@/services/ServicesContext';

async function composeEmail(address: string): Promise<void> {
  try {
    await Linking.openURL(`mailto:${address}`);
  } catch {
    await setStringAsync(address);
    showToast('No mail app opened, so we copied the address.');
  }
}

export function ContactCard({ heading }: { heading: string }) {
  const { operatorEmail } = useServices();
  return (
    <Card>
      <View>
        <Text role="heading" variant="subheading">
          {heading}
        </Text>
        <Text color="secondary" selectable>
          {operatorEmail}
        </Text>
      </View>
      <Button
        label="Write to us"
        icon={Mail}
        variant="secondary"
        isCompact
        onPress={() => composeEmail(operatorEmail)}
      />
      <Note icon={EyeOff}>Use a mailbox that only you can open.</Note>
    </Card>
  );
}
