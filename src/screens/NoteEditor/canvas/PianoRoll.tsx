import { useSharedValue } from 'react-native-reanimated';
import styled from 'styled-components/native';
import type { LaneChord } from '../../../music/chordLane';
import { useLayout } from '../../../theme/useLayout';
import { CanvasBanner } from '../controls/CanvasBanner';
import { CanvasControls } from '../controls/CanvasControls';
import { useNoteEditor } from '../NoteEditorContext';
import { CHORD_LANE_HEIGHT, ChordLane } from './ChordLane';
import { listInRange } from './noteBoxes';
import { NoteCanvas } from './NoteCanvas';
import { Overview } from './Overview';
import { Playhead } from './Playhead';
import { Ruler } from './Ruler';
import { useAutoFraming } from './useAutoFraming';
import { useBackdrop } from './useBackdrop';
import { useDrawnClips } from './useDrawnClips';
import { useSceneWindow } from './useSceneWindow';

/** Everything that shares the time axis: the overview, the ruler, the chords and the notes. */
export function PianoRoll() {
  const editor = useNoteEditor();
  const { clip, polyphonic, chords, view, panel, canvasSize, bypassEdits, updateUi } = editor;
  const backdrop = useBackdrop();
  const drawnClips = useDrawnClips(editor, bypassEdits);
  const sceneWindow = useSceneWindow(view);
  const scrubSec = useSharedValue<number | null>(null);
  useAutoFraming(drawnClips);
  // The notes need the overview's height on the smallest phones, and on a short screen with a notice.
  const { isShort, isNarrow } = useLayout();
  const showsOverview = !panel && !(isShort && (isNarrow || editor.banner));

  function openChord(segment: LaneChord) {
    const isOwnChord = polyphonic && segment.clipId === clip.id;
    updateUi({ panel: { name: isOwnChord ? 'revoice' : 'chordName', segment } });
  }

  return (
    <Fill>
      {showsOverview && <Overview range={backdrop.clipRange} />}
      <TimeArea>
        <Ruler backdrop={backdrop} scrubSec={scrubSec} />
        <LaneArea $hasChords={chords.length > 0}>
          <Fill
            onLayout={({ nativeEvent: { layout } }) => {
              // A screen that is covered by another one can report an empty layout.
              const { width, height } = layout;
              const isChanged = width !== canvasSize?.width || height !== canvasSize.height;
              if (height > 0 && isChanged) updateUi({ canvasSize: { width, height } });
            }}
          >
            <NoteCanvas drawnClips={drawnClips} backdrop={backdrop} sceneWindow={sceneWindow} />
          </Fill>
          <ChordLane
            chords={listInRange(chords, sceneWindow)}
            activeStartSec={panel?.segment?.startSec}
            onPress={openChord}
          />
        </LaneArea>
        <Playhead scrubSec={scrubSec} />
        <ControlArea pointerEvents="box-none" style={{ height: canvasSize?.height }}>
          <CanvasBanner />
          <CanvasControls />
        </ControlArea>
      </TimeArea>
    </Fill>
  );
}

const Fill = styled.View`
  flex: 1;
`;

const TimeArea = styled(Fill)`
  overflow: hidden;
`;

const LaneArea = styled(Fill)<{ $hasChords: boolean }>`
  padding-top: ${({ $hasChords }) => ($hasChords ? CHORD_LANE_HEIGHT : 0)}px;
`;

const ControlArea = styled.View`
  position: absolute;
  right: 0;
  bottom: 0;
  left: 0;
`;
