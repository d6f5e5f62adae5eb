import type { Helpline } from '@emmaus/contracts/curated/collections';
import Globe from 'lucide-react-native/icons/globe';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Note } from '@/components/Note';
import { Text } from '@/components/Text';
import { openWebLink } from '@/core/presentation/openWebLink';
import { spacing } from '@/theme';

import { parseTextInstruction } from '../../domain/helplines';
import { startCall, startTextMessage } from '../phoneLinks';

export function HelplineCard({ helpline }: { helpline: Helpline }) {
  const { name, audience, phone, textInstruction, url } = helpline;
  const textMessage = textInstruction ? parseTextInstruction(textInstruction) : null;
  const isWebsiteOnly = !phone && !textMessage;
  const buttonProps = { isCompact: true, style: styles.button };
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="subheading">{name}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {audience}
          </Text>
        </View>
        {!isWebsiteOnly && (
          <IconButton
            icon={Globe}
            label={`Open the website of ${name}`}
            color="textSecondary"
            onPress={() => openWebLink(url)}
          />
        )}
      </View>
      {textInstruction && !textMessage && <Note icon={MessageCircle}>{textInstruction}</Note>}
      <View style={styles.buttons}>
        {phone && (
          <Button
            {...buttonProps}
            label={`Call ${phone}`}
            icon={Phone}
            variant="solid"
            onPress={() => startCall(phone)}
          />
        )}
        {textInstruction && textMessage && (
          <Button
            {...buttonProps}
            label={textInstruction}
            icon={MessageCircle}
            variant={phone ? 'secondary' : 'solid'}
            onPress={() => startTextMessage(textMessage)}
          />
        )}
        {isWebsiteOnly && (
          <Button
            {...buttonProps}
            label="Open the website"
            icon={Globe}
            variant="solid"
            onPress={() => openWebLink(url)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md },
  titles: { flex: 1, gap: 2 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
