import { useFont, type SkFont } from '@shopify/react-native-skia';
import mediumSource from '../../assets/fonts/Inter-Medium.ttf';
import semiboldSource from '../../assets/fonts/Inter-SemiBold.ttf';
import { TEXT_VARIANTS } from '../theme/metrics';

const FONT_SOURCES = { medium: mediumSource, semibold: semiboldSource };

/** Returns the font of a canvas's labels, or null while it loads. It has no fallback glyphs. */
export function useCanvasFont(variant: 'caption' | 'label' = 'caption'): SkFont | null {
  const { weight, fontSize } = TEXT_VARIANTS[variant];
  return useFont(FONT_SOURCES[weight], fontSize);
}
