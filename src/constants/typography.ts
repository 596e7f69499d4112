/** One family per weight: Android does not select a loaded font by fontWeight. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
  hanzi: 'NotoSansSC_500Medium',
} as const;

export type FontWeight = Exclude<keyof typeof fontFamilies, 'hanzi'>;

export const MAX_FONT_SCALE = 2;
/** For buttons, chips and banners, whose text shares its row with icons and other controls. */
export const MAX_CONTROL_FONT_SCALE = 1.6;

export interface TextVariantStyle {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  letterSpacing?: number;
  /** As in the systems' own text styles, large text grows less with the font size setting. */
  maxFontScale?: number;
}

export const textVariants = {
  title: { fontSize: 34, lineHeight: 42, weight: 'extrabold', letterSpacing: -0.6, maxFontScale: 1.3 },
  section: { fontSize: 20, lineHeight: 27, weight: 'bold', letterSpacing: -0.2, maxFontScale: 1.65 },
  headline: { fontSize: 17, lineHeight: 24, weight: 'semibold', maxFontScale: 1.8 },
  bodyLarge: { fontSize: 17, lineHeight: 24, weight: 'regular' },
  body: { fontSize: 15, lineHeight: 21, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 20, weight: 'semibold' },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  footnote: { fontSize: 12, lineHeight: 17, weight: 'regular' },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof textVariants;

/** Makes screen readers pronounce an element's text as Mandarin. */
export const CHINESE_LANGUAGE_PROPS = { lang: 'zh', accessibilityLanguage: 'zh-CN' };
