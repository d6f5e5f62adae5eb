import { useMutation } from '@tanstack/react-query';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { FieldMessage } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { useHasLargeText } from '@/components/useHasLargeText';
import { useServices } from '@/services/ServicesContext';
import { useSessionStore } from '@/store/session.store';
import { spacing } from '@/theme';

import type { ProfileInput } from '../../domain/profileSetupForm';

export function PhotoField({ control }: { control: Control<ProfileInput> }) {
  const { photos } = useServices();
  const userId = useSessionStore((session) => session.userId);
  const hasLargeText = useHasLargeText();
  const displayName = useWatch({ control, name: 'displayName' });
  const { value: photoUrl, onChange } = useController({ control, name: 'photoUrl' }).field;
  const selection = useMutation({
    mutationFn: () => photos.pickProfilePhoto(),
    onSuccess(selectedUrl) {
      if (selectedUrl) onChange(selectedUrl);
    },
  });

  return (
    <View style={[styles.field, !hasLargeText && styles.row]}>
      <Avatar id={userId ?? ''} name={displayName} photoUrl={photoUrl} size={80} />
      <View style={styles.controls}>
        <View style={styles.buttons}>
          <Button
            label={photoUrl ? 'Change photo' : 'Add a photo'}
            icon={photoUrl ? undefined : ImagePlus}
            variant="secondary"
            isCompact
            isBusy={selection.isPending}
            onPress={selection.mutate}
            style={styles.selectButton}
          />
          {!!photoUrl && (
            <IconButton
              icon={Trash}
              label="Remove photo"
              color="error"
              onPress={() => onChange(null)}
            />
          )}
        </View>
        <FieldMessage hint="Optional. Every member can see it." />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  controls: { flexShrink: 1, gap: spacing.sm },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  selectButton: { flexShrink: 1 },
});
