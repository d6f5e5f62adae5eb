import KeyRound from 'lucide-react-native/icons/key-round';
import { useEffect, useState } from 'react';
import { BackHandler, Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { GlowCover } from '@/components/GlowCover';
import { RoseWindow } from '@/components/RoseWindow';
import { useGutter } from '@/components/screen/screenLayout';
import { spacing } from '@/theme';

import { PinCheck } from '../components/PinCheck';

interface LockScreenProps {
  onUnlock: () => void;
  onReset: () => void;
}

/** Keeps the keyboard and Android's back button from acting on the covered screens. */
function useInputIsolation(): void {
  useEffect(() => {
    Keyboard.dismiss();
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss()),
      BackHandler.addEventListener('hardwareBackPress', () => {
        BackHandler.exitApp();
        return true;
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
}

/** Not a `ConfirmDialog`, because every sheet draws the lock screen above itself. */
function ResetConfirmation({ onConfirm, onCancel }: Record<'onConfirm' | 'onCancel', () => void>) {
  const [isBusy, setIsBusy] = useState(false);
  return (
    <>
      <EmptyState
        icon={KeyRound}
        title="Forgot your PIN?"
        message="A PIN can’t be recovered. Starting over signs you out and erases the favorites, bookmarks and drafts on this phone. It doesn’t delete an account."
      />
      <Button
        label="Erase and start over"
        variant="destructive"
        isBusy={isBusy}
        onPress={() => {
          setIsBusy(true);
          onConfirm();
        }}
      />
      <Button label="Try my PIN again" variant="secondary" isDisabled={isBusy} onPress={onCancel} />
    </>
  );
}

/** Anyone who holds the phone can read this screen, so it never says whom the app is for. */
export function LockScreen({ onUnlock, onReset }: LockScreenProps) {
  const paddingHorizontal = useGutter();
  const [isPinForgotten, setIsPinForgotten] = useState(false);
  useInputIsolation();
  return (
    <GlowCover>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingHorizontal }]}
      >
        {isPinForgotten ? (
          <ResetConfirmation onConfirm={onReset} onCancel={() => setIsPinForgotten(false)} />
        ) : (
          <>
            <View style={styles.centered}>
              <RoseWindow size={72} />
            </View>
            <PinCheck title="Enter your PIN" onVerified={onUnlock} />
            <Button
              label="Forgot your PIN?"
              variant="plain"
              isCompact
              onPress={() => setIsPinForgotten(true)}
              style={styles.centered}
            />
          </>
        )}
      </ScrollView>
    </GlowCover>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  centered: { alignSelf: 'center' },
});
