import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { areWindowsEqual, getSceneWindow, type SceneWindow } from './sceneWindow';
import type { ViewportController } from './useViewport';

/** Renders the caller when the view crosses a tile, which is about once per screen of scrolling. */
export function useSceneWindow({ viewport, getViewport }: ViewportController): SceneWindow {
  const [sceneWindow, setWindow] = useState(() => getSceneWindow(getViewport()));
  useAnimatedReaction(
    () => getSceneWindow(viewport.get()),
    (current, previous) => {
      if (!previous || !areWindowsEqual(current, previous)) scheduleOnRN(setWindow, current);
    },
  );
  return sceneWindow;
}
