import { useFont, type SkFont } from '@shopify/react-native-skia';
import fontSource from '../../assets/fonts/Inter-Medium.ttf';
import { TEXT_VARIANTS } from '../theme/metrics';

/** Returns the font of a canvas's labels, or null while it loads. It has no fallback glyphs. */
export function useCanvasFont(): SkFont | null {
  return useFont(fontSource, TEXT_VARIANTS.caption.fontSize);
}
