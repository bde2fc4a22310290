/** One family a weight: Android replaces a loaded font with the system font when it is bolded. */
export const FONT_FAMILIES = {
  latin: { medium: 'Comfortaa-Medium', bold: 'Comfortaa-Bold' },
  hangul: { medium: 'Pretendard-Medium', bold: 'Pretendard-Bold' },
} as const;

export interface TextVariantStyle {
  size: number;
  /** A multiple of `size`. */
  lineHeight: number;
  weight: 'medium' | 'bold';
  /** The largest system text scale that applies. Text that is already large grows less. */
  maxScale: number;
}

export const TEXT_VARIANTS = {
  display: { size: 48, lineHeight: 1.2, weight: 'bold', maxScale: 1.2 },
  title: { size: 26, lineHeight: 1.3, weight: 'bold', maxScale: 1.4 },
  header: { size: 20, lineHeight: 1.35, weight: 'bold', maxScale: 1.6 },
  cardTitle: { size: 15, lineHeight: 1.4, weight: 'bold', maxScale: 2 },
  body: { size: 14, lineHeight: 1.5, weight: 'medium', maxScale: 2 },
  label: { size: 13, lineHeight: 1.4, weight: 'bold', maxScale: 2 },
  caption: { size: 12.5, lineHeight: 1.45, weight: 'medium', maxScale: 2 },
  overline: { size: 12, lineHeight: 1.4, weight: 'bold', maxScale: 2 },
} as const satisfies Record<string, TextVariantStyle>;
export type TextVariant = keyof typeof TEXT_VARIANTS;

const HANGUL_PATTERN = /[\u1100-\u11FF\u3130-\u318F\uAC00-\uD7AF]/;

export function containsHangul(text: string): boolean {
  return HANGUL_PATTERN.test(text);
}

/** Comfortaa has no Hangul, so text that contains any is set in Pretendard as a whole. */
export function getFontFamily(text: string, weight: TextVariantStyle['weight']): string {
  return FONT_FAMILIES[containsHangul(text) ? 'hangul' : 'latin'][weight];
}
