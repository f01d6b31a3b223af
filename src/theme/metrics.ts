export const SCREEN_MARGIN = 16;
export const MIN_TOUCH_SIZE = 44;
/** Lists and forms stay at a readable width on tablets. */
export const MAX_CONTENT_WIDTH = 640;
export const SIDE_PANEL_WIDTH = 328;

export const RADII = { field: 12, button: 14, card: 16, sheet: 22 } as const;

export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_VARIANTS = {
  caption: { fontSize: 11, lineHeight: 15, weight: 'medium' },
  footnote: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  label: { fontSize: 13, lineHeight: 18, weight: 'semibold' },
  body: { fontSize: 15, lineHeight: 21, weight: 'medium' },
  headline: { fontSize: 17, lineHeight: 22, weight: 'semibold' },
  title: { fontSize: 20, lineHeight: 26, weight: 'bold' },
  largeTitle: { fontSize: 24, lineHeight: 30, weight: 'bold' },
  display: { fontSize: 40, lineHeight: 48, weight: 'bold' },
} as const satisfies Record<string, { fontSize: number; lineHeight: number; weight: FontWeight }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The largest system text scale that the layouts are designed for. */
export const MAX_FONT_SCALE = 1.3;

/** Returns the `hitSlop` that grows a drawing of `size` points to the minimum touch target. */
export function getHitSlop(size: number): number {
  return Math.max(0, (MIN_TOUCH_SIZE - size) / 2);
}
