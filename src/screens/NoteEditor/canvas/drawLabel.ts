import { Skia, type SkFont } from '@shopify/react-native-skia';
import { setFill, setStroke } from '../../../components/canvasPaints';
import type { Painter } from './Painter';

/** Inter has neither sign and Skia has no fallback font, so both are stroked. Lengths are in ems. */
const ACCIDENTAL_WIDTH = 0.56;
const ACCIDENTAL_STROKE_WIDTH = 0.1;
/** Half the height of Inter's capitals, in ems. */
const HALF_CAP_HEIGHT = 0.36;

function splitAtAccidentals(text: string): string[] {
  'worklet';
  return text.split(/([♯♭])/).filter(part => part !== '');
}

function isAccidental(part: string): boolean {
  'worklet';
  return part === '♯' || part === '♭';
}

function measurePart(part: string, font: SkFont): number {
  'worklet';
  if (isAccidental(part)) return ACCIDENTAL_WIDTH * font.getSize();
  return font.getGlyphWidths(font.getGlyphIDs(part)).reduce((sum, width) => sum + width, 0);
}

function drawAccidental(painter: Painter, sign: string, x: number, y: number, size: number): void {
  'worklet';
  const builder = Skia.PathBuilder.Make();
  if (sign === '♯') {
    builder.moveTo(0.19, -0.76).lineTo(0.19, 0.06).moveTo(0.38, -0.8).lineTo(0.38, 0.02);
    builder.moveTo(0.07, -0.46).lineTo(0.5, -0.56).moveTo(0.07, -0.18).lineTo(0.5, -0.28);
  } else {
    builder.moveTo(0.14, -0.8).lineTo(0.14, -0.02).cubicTo(0.62, -0.28, 0.5, -0.6, 0.14, -0.36);
  }
  const path = builder.transform([size, 0, x, 0, size, y, 0, 0, 1]).detach();
  painter.canvas.drawPath(path, painter.paint);
  path.dispose();
  builder.dispose();
}

export function measureLabel(text: string, font: SkFont): number {
  'worklet';
  return splitAtAccidentals(text).reduce((sum, part) => sum + measurePart(part, font), 0);
}

/** Draws `text`, which may contain ♯ and ♭, from `left` and vertically centred on `centreY`. */
export function drawLabel(
  painter: Painter,
  text: string,
  left: number,
  centreY: number,
  font: SkFont,
  color: string,
): void {
  'worklet';
  const size = font.getSize();
  const baselineY = centreY + HALF_CAP_HEIGHT * size;
  const parts = splitAtAccidentals(text);
  let x = left;
  parts.forEach((part, index) => {
    if (isAccidental(part)) {
      setStroke(painter.paint, color, ACCIDENTAL_STROKE_WIDTH * size);
      drawAccidental(painter, part, x, baselineY, size);
    } else {
      setFill(painter.paint, color);
      painter.canvas.drawText(part, x, baselineY, painter.paint, font);
    }
    if (index < parts.length - 1) x += measurePart(part, font);
  });
}
