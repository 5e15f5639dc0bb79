/** Android does not select a runtime-loaded font by `fontWeight`, so each weight is a family. */
export const FONT_FAMILIES = {
  light: 'Outfit_300Light',
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semibold: 'Outfit_600SemiBold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

interface TextVariantSpec {
  fontSize: number;
  weight: FontWeight;
  letterSpacing?: number;
  /** Caps the system font scale for sizes that would otherwise overflow a 320 dp screen. */
  maxFontScale?: number;
}

const VARIANT_SPECS = {
  display: { fontSize: 80, weight: 'light', letterSpacing: -2, maxFontScale: 1 },
  time: { fontSize: 42, weight: 'regular', letterSpacing: -1, maxFontScale: 1.3 },
  headline: { fontSize: 28, weight: 'regular', maxFontScale: 1.5 },
  title: { fontSize: 22, weight: 'regular', maxFontScale: 1.5 },
  subtitle: { fontSize: 18, weight: 'regular' },
  body: { fontSize: 16, weight: 'regular' },
  bodySmall: { fontSize: 14, weight: 'regular' },
  caption: { fontSize: 13, weight: 'regular' },
  badge: { fontSize: 12, weight: 'medium' },
} satisfies Record<string, TextVariantSpec>;

export type TextVariant = keyof typeof VARIANT_SPECS;

export const TEXT_VARIANTS: Record<TextVariant, TextVariantSpec> = VARIANT_SPECS;
