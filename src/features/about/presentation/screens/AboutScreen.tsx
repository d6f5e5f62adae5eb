import Constants from 'expo-constants';
import { router } from 'expo-router';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import LibraryBig from 'lucide-react-native/icons/library-big';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { RoseWindow } from '@/components/RoseWindow';
import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

import { CHILD_SAFETY } from '../../domain/childSafety';
import { CREDITS } from '../../domain/credits';
import { GUIDELINES } from '../../domain/guidelines';
import { PRIVACY_NOTICE } from '../../domain/privacyNotice';
import { ContactCard } from '../components/ContactCard';

const DOCUMENT_ROWS = [
  { title: GUIDELINES.title, icon: HeartHandshake, tone: 'primary', href: '/about/guidelines' },
  { title: PRIVACY_NOTICE.title, icon: ShieldCheck, tone: 'success', href: '/about/privacy' },
  { title: CHILD_SAFETY.title, icon: HandHeart, tone: 'warning', href: '/about/child-safety' },
  { title: CREDITS.title, icon: LibraryBig, tone: 'info', href: '/about/credits' },
] as const;

export function AboutScreen() {
  return (
    <Screen title="About">
      <ScreenScrollView>
        <View style={styles.introduction}>
          <View style={styles.mark}>
            <RoseWindow size={96} />
          </View>
          <Text role="heading" variant="title" align="center">
            Emmaus
          </Text>
          <Text variant="excerpt" align="center">
            “Jesus himself drew near, and went with them.”
          </Text>
          <Text variant="overline" color="primary" align="center">
            Luke 24:15
          </Text>
          <Text variant="bodySmall" color="textSecondary" align="center">
            A free app made by and for LGBTQ Catholics and Christians. It is run by volunteers and
            speaks for no church.
          </Text>
        </View>
        <ListGroup>
          {DOCUMENT_ROWS.map(({ href, ...rowProps }) => (
            <ListRow key={href} {...rowProps} onPress={() => router.push(href)} />
          ))}
        </ListGroup>
        <ContactCard heading="Contact" />
        <Text variant="caption" color="textSecondary" align="center">
          Version {Constants.expoConfig?.version}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  mark: { alignSelf: 'center' },
});
