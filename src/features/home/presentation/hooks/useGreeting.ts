import { useWindowDimensions } from 'react-native';

import { useGutter } from '@/components/screen/screenLayout';
import { useOptionalMember } from '@/features/auth/presentation/hooks/useAccount';
import { useServices } from '@/services/ServicesContext';
import { BAR_MAX_FONT_SCALE, layout, spacing, typography } from '@/theme';

import { formatGreeting } from '../../domain/greeting';

const AVERAGE_CHARACTER_WIDTH = typography.title.fontSize * 0.54;

export function useGreeting(now: number): string {
  const { useFontScale } = useServices();
  const titleWidth =
    useWindowDimensions().width - 2 * useGutter() - layout.touchTarget - spacing.md;
  const characterWidth = AVERAGE_CHARACTER_WIDTH * Math.min(useFontScale(), BAR_MAX_FONT_SCALE);
  return formatGreeting(now, useOptionalMember()?.displayName, titleWidth / characterWidth);
}
