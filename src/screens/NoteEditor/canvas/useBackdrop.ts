import { useMemo } from 'react';
import { useTheme } from 'styled-components/native';
import { usePlaybackState } from '../../../contexts/playbackHooks';
import { useMusicalContext } from '../../../contexts/useMusicalContext';
import { useMusicNames } from '../../../contexts/useMusicNames';
import { getClipEndSec } from '../../../model/projectQueries';
import { getScaleDegree } from '../../../music/scales';
import { useNoteEditor } from '../NoteEditorContext';
import type { Backdrop } from './drawGrid';

const MIDI_PITCH_COUNT = 128;

export function useBackdrop(): Backdrop {
  const { clip } = useNoteEditor();
  const { colors } = useTheme();
  const context = useMusicalContext();
  const { formatPitch } = useMusicNames();
  const loopRange = usePlaybackState(state => (state.isLoopEnabled ? state.loopRange : null));
  const { startSec } = clip;
  const endSec = getClipEndSec(clip);
  return useMemo(
    () => ({
      colors,
      grid: context,
      scaleDegrees: Array.from({ length: 12 }, (_, pitch) => getScaleDegree(pitch, context.key)),
      pitchNames: Array.from({ length: MIDI_PITCH_COUNT }, (_, pitch) => formatPitch(pitch)),
      clipRange: { startSec, endSec },
      loopRange,
    }),
    [colors, context, endSec, formatPitch, loopRange, startSec],
  );
}
