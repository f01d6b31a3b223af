import { useMemo } from 'react';
import { useTheme } from 'styled-components/native';
import { useNoteEditor } from '../NoteEditorContext';
import { createBlobFigures, createOtherFigures, createVoiceFigures } from './figures';
import { createScene, type Scene } from './scene';
import type { SceneWindow } from './sceneWindow';
import type { DrawnClips } from './useDrawnClips';

export function useScene(drawnClips: DrawnClips, window: SceneWindow): Scene {
  const { openClip, originalBoxes, otherClips } = drawnClips;
  const { tuning, selectedNoteIds } = useNoteEditor();
  const theme = useTheme();
  const figures = useMemo(
    () => [
      ...otherClips.flatMap(clip => createOtherFigures(clip, window)),
      ...createBlobFigures(openClip, originalBoxes, tuning, window),
      ...(openClip.polyphonic ? [] : createVoiceFigures(openClip, tuning, window)),
    ],
    [openClip, originalBoxes, otherClips, tuning, window],
  );
  return useMemo(
    () => createScene(figures, selectedNoteIds, window, theme),
    [figures, selectedNoteIds, theme, window],
  );
}
