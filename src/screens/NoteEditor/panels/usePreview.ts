import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { useOpenProject } from '../../../contexts/ProjectContext';
import type { ProjectRecipe } from '../../../reducers/history';

/** A slider reports every frame, but each preview edits every note and reloads the mix. */
const MIN_PREVIEW_INTERVAL_MS = 80;

/** Plays and draws a memoised `recipe` while it is set and the caller is mounted. */
export function usePreview(recipe: ProjectRecipe | null): void {
  const { session } = useOpenProject();
  // Undo and redo end the preview, so it starts again after them.
  const appliedSeq = useStore(session.store, state => state.appliedSeq);
  const lastPreviewMs = useRef(0);

  useEffect(() => {
    function showPreview() {
      if (recipe) session.previewEdit(recipe);
      else session.cancelPreview();
      lastPreviewMs.current = Date.now();
    }
    const delayMs = lastPreviewMs.current + MIN_PREVIEW_INTERVAL_MS - Date.now();
    if (delayMs <= 0) return showPreview();
    const timeout = setTimeout(showPreview, delayMs);
    return () => clearTimeout(timeout);
  }, [appliedSeq, recipe, session]);

  useEffect(() => () => session.cancelPreview(), [session]);
}
