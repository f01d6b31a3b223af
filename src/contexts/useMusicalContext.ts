import { useShallow } from 'zustand/react/shallow';
import type { MusicalContext } from '../model/musicalContext';
import { getMusicalContext } from '../model/project';
import { useCommittedProject, useProject } from './ProjectContext';

/** Returns the key and grid with any preview applied. The object changes only with its values. */
export function useMusicalContext(): MusicalContext {
  return useProject(useShallow(getMusicalContext));
}

export function useCommittedMusicalContext(): MusicalContext {
  return useCommittedProject(useShallow(getMusicalContext));
}
