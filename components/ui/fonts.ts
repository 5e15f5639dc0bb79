import { Outfit_300Light } from '@expo-google-fonts/outfit/300Light';
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import Feather from '@expo/vector-icons/Feather';
import type { FontSource } from 'expo-font';

import { FONT_FAMILIES } from '@/constants/typography';

/** The argument of `useFonts`: every font that `Text` and `Icon` render. */
export const FONT_SOURCES: Record<string, FontSource> = {
  [FONT_FAMILIES.light]: Outfit_300Light,
  [FONT_FAMILIES.regular]: Outfit_400Regular,
  [FONT_FAMILIES.medium]: Outfit_500Medium,
  [FONT_FAMILIES.semibold]: Outfit_600SemiBold,
  ...Feather.font,
};
