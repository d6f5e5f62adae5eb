import ExternalLink from 'lucide-react-native/icons/external-link';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { Text } from '@/components/Text';
import { openWebLink } from '@/core/presentation/openWebLink';
import { HeroCard } from '@/features/content/presentation/components/HeroCard';
import { spacing } from '@/theme';

import type { AboutDocument, DocumentSection } from '../../domain/aboutDocument.types';
import { ContactCard } from '../components/ContactCard';

function SectionCard({ heading, paragraphs, link }: DocumentSection) {
  return (
    <Card style={styles.section}>
      <Text role="heading" variant="subheading">
        {heading}
      </Text>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} color="textSecondary">
          {paragraph}
        </Text>
      ))}
      {link && (
        <Button
          label={link.label}
          icon={ExternalLink}
          variant="secondary"
          isCompact
          onPress={() => openWebLink(link.url)}
          style={styles.link}
        />
      )}
    </Card>
  );
}

export function DocumentScreen({ title, introduction, sections, contactHeading }: AboutDocument) {
  return (
    <Screen title={title}>
      <ScreenScrollView>
        <HeroCard>
          <Text variant="quotation" color="onBrand">
            {introduction}
          </Text>
        </HeroCard>
        {sections.map((section) => (
          <SectionCard key={section.heading} {...section} />
        ))}
        <ContactCard heading={contactHeading} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  link: { marginTop: spacing.xs },
});
