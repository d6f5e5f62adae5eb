import { useEffect, useRef, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { Keyboard, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_HEIGHT } from '@/components/screen/ScreenHeader';
import { spacing } from '@/theme';

/** Brings the first error of profile setup into view. The form library can only focus a text field. */
export function useScrollToSetupError() {
  const topClearance = useSafeAreaInsets().top + HEADER_HEIGHT + spacing.md;
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const denominationOffset = useRef(0);
  const [submission, setSubmission] = useState<{ errors: FieldErrors } | null>(null);

  // An effect, because the error messages change the height of the content.
  useEffect(() => {
    if (!submission) return;
    const { displayName, bio, denomination, ageGroup } = submission.errors;
    const scrollView = scrollViewRef.current;
    if (displayName || bio) {
      scrollView?.scrollTo({ y: 0 });
      return;
    }
    Keyboard.dismiss();
    if (denomination || ageGroup)
      scrollView?.scrollTo({ y: denominationOffset.current - topClearance });
    else scrollView?.scrollToEnd();
  }, [submission, topClearance]);

  return {
    scrollViewRef,
    scrollToError: (errors: FieldErrors) => setSubmission({ errors }),
    recordDenominationLayout(event: LayoutChangeEvent) {
      denominationOffset.current = event.nativeEvent.layout.y;
    },
  };
}
