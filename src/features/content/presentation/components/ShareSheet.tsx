import type { ContentItem } from '@emmaus/contracts/curated/collections';
import { useMutation } from '@tanstack/react-query';
import ImageIcon from 'lucide-react-native/icons/image';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TypeIcon from 'lucide-react-native/icons/type';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandGradient } from '@/components/BrandGradient';
import { Button } from '@/components/Button';
import { Note } from '@/components/Note';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useServices } from '@/services/ServicesContext';
import { brand, radii, spacing } from '@/theme';

import { formatReadingBody, formatShareText } from '../../domain/contentItems';

interface ShareSheetProps {
  item: ContentItem;
  isOpen: boolean;
  onClose: () => void;
}

/** The image has neither the app's name nor its mark, because either could out the sender. */
export function ShareSheet({ item, isOpen, onClose }: ShareSheetProps) {
  const { sharing } = useServices();
  const imageRef = useRef<View>(null);
  const imageShare = useMutation({ mutationFn: () => sharing.shareViewImage(imageRef) });
  const textShare = useMutation({ mutationFn: () => sharing.shareText(formatShareText(item)) });

  const isPrayer = item.section === 'prayer';
  const textProps = { color: 'onBrand', align: 'center', maxFontSizeMultiplier: 1 } as const;
  return (
    <Sheet title="Share" isOpen={isOpen} onClose={onClose}>
      <View style={styles.preview}>
        <View ref={imageRef} collapsable={false} testID="share-image" style={styles.image}>
          <BrandGradient />
          {isPrayer && (
            <Text {...textProps} variant="overline">
              {item.title}
            </Text>
          )}
          <Text {...textProps} variant={isPrayer ? 'excerpt' : 'quotation'}>
            {formatReadingBody(item)}
          </Text>
          <View style={styles.rule} />
          <Text {...textProps} variant="caption">
            {item.source}
          </Text>
        </View>
      </View>
      <Note icon={ShieldCheck} iconColor="success">
        Nothing you share names this app.
      </Note>
      <Button
        label="Share as image"
        icon={ImageIcon}
        isBusy={imageShare.isPending}
        onPress={imageShare.mutate}
      />
      <Button
        label="Share as text"
        icon={TypeIcon}
        variant="secondary"
        isBusy={textShare.isPending}
        onPress={textShare.mutate}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: radii.card, overflow: 'hidden' },
  image: {
    minHeight: 300,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxxl,
    backgroundColor: brand.violet,
  },
  rule: { width: 32, height: 2, alignSelf: 'center', backgroundColor: brand.white, opacity: 0.6 },
});
