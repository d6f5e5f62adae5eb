import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { GlowCover } from '@/components/GlowCover';
import { useGutter } from '@/components/screen/screenLayout';
import { Text } from '@/components/Text';
import { useHasLargeText } from '@/components/useHasLargeText';
import { createThemedStyles, radii, spacing } from '@/theme';

import { SlideArtwork } from '../components/SlideArtwork';
import { WELCOME_SLIDES } from '../welcomeSlides';

export function WelcomeScreen({ onFinish }: { onFinish: () => void }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const gutter = { paddingHorizontal: useGutter() };
  const hasLargeText = useHasLargeText();
  const artworkSize = Math.min(width * 0.72, height * 0.32);
  const pagerRef = useRef<ScrollView>(null);
  const [slideIndex, setSlideIndex] = useState(0);

  function showNextSlide(): void {
    pagerRef.current?.scrollTo({ x: (slideIndex + 1) * width });
  }

  function openLockSettings(): void {
    router.push('/settings/app-lock');
    onFinish();
  }

  return (
    <GlowCover>
      <ScrollView
        ref={pagerRef}
        testID="welcome-pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setSlideIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {WELCOME_SLIDES.map((slide, index) => (
          <View
            key={slide.title}
            aria-hidden={index !== slideIndex}
            style={[styles.page, { width }]}
          >
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.slide, gutter]}>
              {!hasLargeText && <SlideArtwork slide={slide} size={artworkSize} />}
              <View style={styles.texts}>
                <Text role="heading" variant="title" align="center">
                  {slide.title}
                </Text>
                <Text color="textSecondary" align="center">
                  {slide.message}
                </Text>
              </View>
            </ScrollView>
          </View>
        ))}
      </ScrollView>
      <View style={[styles.footer, gutter]}>
        <View
          accessible
          role="img"
          aria-label={`Page ${slideIndex + 1} of ${WELCOME_SLIDES.length}`}
          style={styles.dots}
        >
          {WELCOME_SLIDES.map(({ title }, index) => (
            <View key={title} style={[styles.dot, index === slideIndex && styles.currentDot]} />
          ))}
        </View>
        {slideIndex < WELCOME_SLIDES.length - 1 ? (
          <>
            <Button label="Next" onPress={showNextSlide} />
            <Button label="Skip" variant="plain" onPress={onFinish} />
          </>
        ) : (
          <>
            <Button label="Get started" onPress={onFinish} />
            <Button label="Set a PIN first" variant="plain" onPress={openLockSettings} />
          </>
        )}
      </View>
    </GlowCover>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { height: '100%' },
  slide: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxxl,
    paddingTop: spacing.md,
  },
  texts: { width: '100%', maxWidth: 340, gap: spacing.md },
  footer: { gap: spacing.xs },
  dots: { flexDirection: 'row', alignSelf: 'center', gap: spacing.sm, marginVertical: spacing.lg },
  dot: { width: 8, height: 8, backgroundColor: colors.borderStrong, borderRadius: radii.pill },
  currentDot: { width: 24, backgroundColor: colors.primary },
}));
