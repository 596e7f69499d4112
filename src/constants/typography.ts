/** One family per weight: Android does not select a loaded font by fontWeight. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
  hanzi: 'NotoSansSC_500Medium',
} as const;

export type FontWeight = Exclude<keyof typeof fontFamilies, 'hanzi'>;

interface TextVariantStyle {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  letterSpacing?: number;
}

export const textVariants = {
  title: { fontSize: 34, lineHeight: 42, weight: 'extrabold', letterSpacing: -0.6 },
  section: { fontSize: 20, lineHeight: 27, weight: 'bold', letterSpacing: -0.2 },
  headline: { fontSize: 17, lineHeight: 24, weight: 'semibold' },
  bodyLarge: { fontSize: 17, lineHeight: 24, weight: 'regular' },
  body: { fontSize: 15, lineHeight: 21, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 20, weight: 'semibold' },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  footnote: { fontSize: 12, lineHeight: 17, weight: 'regular' },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof textVariants;

/** Makes screen readers pronounce an element's text as Mandarin. */
export const CHINESE_LANGUAGE_PROPS = { lang: 'zh', accessibilityLanguage: 'zh-CN' };
