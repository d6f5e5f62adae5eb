import { useServices } from '@/services/ServicesContext';

const LARGE_FONT_SCALE = 1.4;

/** Whether the system text size calls for fewer columns and less decoration. */
export function useHasLargeText(): boolean {
  const { useFontScale } = useServices();
  return useFontScale() >= LARGE_FONT_SCALE;
}
