import { useEffect } from 'react';
import type { Project } from '../model/project';
import { useOpenProject } from './ProjectContext';

/**
 * Returns a function that builds a slider's handlers from a reducer: each movement is heard and
 * drawn as a preview, and the release is one undo step. Unmounting discards an unfinished preview.
 */
export function useLiveEdit() {
  const { session } = useOpenProject();
  useEffect(() => () => session.cancelPreview(), [session]);
  return <Value = number>(label: string, setValue: (draft: Project, value: Value) => void) => ({
    onChange: (value: Value) => session.previewEdit(draft => setValue(draft, value)),
    onCommit: (value: Value) => session.applyEdit(label, draft => setValue(draft, value)),
  });
}
