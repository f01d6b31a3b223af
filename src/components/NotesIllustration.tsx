import { Canvas, Group, Path, RoundedRect } from '@shopify/react-native-skia';
import type { PropsWithChildren } from 'react';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/themes';

export const ILLUSTRATION_WIDTH = 280;
export const ILLUSTRATION_HEIGHT = 150;
const ROW_HEIGHT = 28;
const ROW_TOPS = [0, 61, 122];

export interface DrawnNote {
  x: number;
  y: number;
  width: number;
  color: ColorName;
}

const NOTES: DrawnNote[] = [
  { x: 14, y: 105, width: 61, color: 'accent' },
  { x: 77, y: 75, width: 49, color: 'warning' },
  { x: 128, y: 45, width: 78, color: 'accent' },
  { x: 208, y: 75, width: 60, color: 'violet' },
];

export function createBlobPath({ x, y, width }: DrawnNote): string {
  const end = x + width;
  const controlX = end - width * 0.25;
  return `M${x} ${y} C${x} ${y - 24} ${controlX} ${y - 19} ${end} ${y - 3} L${end} ${y + 3}
    C${controlX} ${y + 19} ${x} ${y + 24} ${x} ${y} Z`;
}

/** Each note glides in from the previous one, and its vibrato then grows. */
function createPitchPath(notes: DrawnNote[]): string {
  const points = notes.flatMap(({ x, y, width }, noteIndex) =>
    Array.from({ length: width }, (_, offset) => {
      const glide = ((notes[noteIndex - 1]?.y ?? y + 16) - y) * Math.exp(-offset / 2.5);
      const vibrato = Math.min(5, offset / 11) * Math.sin(offset / 2.4);
      return `${x + offset} ${(y + glide + vibrato).toFixed(1)}`;
    }),
  );
  return `M${points.join(' L')}`;
}

interface NotesIllustrationProps extends PropsWithChildren {
  scale?: number;
  notes?: DrawnNote[];
}

/** A short sung phrase as the Note Editor draws it. `children` are Skia elements on top. */
export function NotesIllustration({ scale = 1, notes = NOTES, children }: NotesIllustrationProps) {
  const { colors, isDark } = useTheme();
  return (
    <Canvas
      aria-hidden
      style={{ width: ILLUSTRATION_WIDTH * scale, height: ILLUSTRATION_HEIGHT * scale }}
    >
      <Group transform={[{ scale }]}>
        {ROW_TOPS.map(y => (
          <RoundedRect
            key={y}
            x={0}
            y={y}
            width={ILLUSTRATION_WIDTH}
            height={ROW_HEIGHT}
            r={8}
            color={colors.scaleRow}
          />
        ))}
        {notes.map(note => (
          <Group key={note.x} color={colors[note.color]}>
            <Path path={createBlobPath(note)} opacity={isDark ? 0.7 : 0.45} />
            <Path path={createBlobPath(note)} style="stroke" strokeWidth={1.2} />
          </Group>
        ))}
        <Path
          path={createPitchPath(notes)}
          style="stroke"
          strokeWidth={1.5}
          strokeJoin="round"
          color={colors.textPrimary}
        />
        {children}
      </Group>
    </Canvas>
  );
}
