import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { spacing } from '@/theme';

import { BottomAccessoryContext } from './BottomAccessoryContext';
import { Screen } from './Screen';
import { ScreenFooter, useFooterOverlap } from './ScreenFooter';
import type { ScreenHeaderProps } from './ScreenHeader';
import { useScreenLayout } from './screenLayout';

interface FormBodyProps {
  /** The submit button. */
  footer: ReactNode;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** A screen of fields that keeps the focused field and the submit button above the keyboard. */
export function FormScreen({
  footer,
  scrollViewRef,
  children,
  ...headerProps
}: ScreenHeaderProps & FormBodyProps) {
  return (
    <BottomAccessoryContext value={null}>
      <Screen {...headerProps}>
        <FormBody footer={footer} scrollViewRef={scrollViewRef}>
          {children}
        </FormBody>
      </Screen>
    </BottomAccessoryContext>
  );
}

function FormBody({ footer, scrollViewRef, children }: FormBodyProps) {
  const { contentPadding, onScroll } = useScreenLayout();
  const footerOverlap = useFooterOverlap();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        onScroll={onScroll}
        contentContainerStyle={[contentPadding, styles.fields]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: footerOverlap }}>
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xl, marginTop: spacing.sm, paddingBottom: spacing.xxxl },
});
