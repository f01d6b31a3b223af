import { useMemo } from 'react';
import { useTheme } from 'styled-components/native';
import { useNoteEditor } from '../NoteEditorContext';
import { createBlobFigures, createOtherFigures, createVoiceFigures } from './figures';
import { createScene, type Scene } from './scene';
import type { SceneWindow } from './sceneWindow';
import type { DrawnClips } from './useDrawnClips';

export function useScene(drawnClips: DrawnClips, sceneWindow: SceneWindow): Scene {
  const { openClip, originalBoxes, otherClips } = drawnClips;
  const { tuning, selectedNoteIds } = useNoteEditor();
  const theme = useTheme();
  const figures = useMemo(
    () => [
      ...otherClips.flatMap(clip => createOtherFigures(clip, sceneWindow)),
      ...createBlobFigures(openClip, originalBoxes, tuning, sceneWindow),
      ...(openClip.polyphonic ? [] : createVoiceFigures(openClip, tuning, sceneWindow)),
    ],
    [openClip, originalBoxes, otherClips, tuning, sceneWindow],
  );
  return useMemo(
    () => createScene(figures, selectedNoteIds, sceneWindow, theme),
    [figures, selectedNoteIds, theme, sceneWindow],
  );
}
