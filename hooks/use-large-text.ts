import { useWindowDimensions } from 'react-native';

import { LARGE_FONT_SCALE } from '@/constants/typography';

/** Returns whether the system font scale is at least `LARGE_FONT_SCALE`. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
