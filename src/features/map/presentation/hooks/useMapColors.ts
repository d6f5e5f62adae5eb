import { useTheme } from '@/theme';
import { mapColors } from '@/theme/mapColors';

export function useMapColors() {
  return mapColors[useTheme().scheme];
}
