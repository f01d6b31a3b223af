import { Circle, DashPathEffect, Group, Path } from '@shopify/react-native-skia';
import { useTheme } from 'styled-components/native';
import {
  createBlobPath,
  NotesIllustration,
  type DrawnNote,
} from '../../../components/NotesIllustration';

export interface IllustrationProps {
  scale: number;
}

const SUNG_NOTES: DrawnNote[] = [
  { x: 14, y: 105, width: 61, color: 'accent' },
  { x: 77, y: 82, width: 49, color: 'warning' },
  { x: 128, y: 45, width: 78, color: 'accent' },
  { x: 208, y: 89, width: 60, color: 'danger' },
];

const NOTES_AFTER_DRAG: DrawnNote[] = [
  { x: 14, y: 105, width: 70, color: 'accent' },
  { x: 88, y: 45, width: 100, color: 'accent' },
  { x: 192, y: 75, width: 76, color: 'accent' },
];
const DRAG_ORIGIN: DrawnNote = { ...NOTES_AFTER_DRAG[1], y: 122, color: 'danger' };
const DRAG_ARROW_PATH = 'M132 100 V76 M125 83 L132 76 L139 83';

const LEAD_NOTES: DrawnNote[] = [
  { x: 14, y: 90, width: 70, color: 'accent' },
  { x: 88, y: 60, width: 96, color: 'accent' },
  { x: 188, y: 75, width: 80, color: 'accent' },
];
const HARMONY_NOTES = LEAD_NOTES.flatMap((note): DrawnNote[] => [
  { ...note, y: note.y - 41, color: 'violet' },
  { ...note, y: note.y + 41, color: 'pink' },
]);

/** Takes `color` as a prop, because React context does not reach inside a Skia canvas. */
function DashedNote({ note, color }: { note: DrawnNote; color: string }) {
  const path = createBlobPath(note);
  return (
    <Group color={color}>
      <Path path={path} opacity={0.2} />
      <Path path={path} style="stroke" strokeWidth={1.4}>
        <DashPathEffect intervals={[4, 3]} />
      </Path>
    </Group>
  );
}

export function DetectionIllustration({ scale }: IllustrationProps) {
  return <NotesIllustration scale={scale} notes={SUNG_NOTES} />;
}

export function DragIllustration({ scale }: IllustrationProps) {
  const { colors } = useTheme();
  return (
    <NotesIllustration scale={scale} notes={NOTES_AFTER_DRAG}>
      <DashedNote note={DRAG_ORIGIN} color={colors[DRAG_ORIGIN.color]} />
      <Group color={colors.textPrimary}>
        <Path path={DRAG_ARROW_PATH} style="stroke" strokeWidth={2} strokeCap="round" />
        <Circle cx={132} cy={45} r={24} opacity={0.2} />
        <Circle cx={132} cy={45} r={24} style="stroke" strokeWidth={1.5} />
      </Group>
    </NotesIllustration>
  );
}

export function HarmonyIllustration({ scale }: IllustrationProps) {
  const { colors } = useTheme();
  return (
    <NotesIllustration scale={scale} notes={LEAD_NOTES}>
      {HARMONY_NOTES.map(note => (
        <DashedNote key={`${note.x} ${note.y}`} note={note} color={colors[note.color]} />
      ))}
    </NotesIllustration>
  );
}
