import { useEffect, useState } from 'react';
import { useCommittedProject, useOpenProject } from '../../contexts/ProjectContext';
import type { Project } from '../../model/project';
import { findClip, listClips } from '../../model/projectQueries';

function findSingleId(clipIds: string[]): string | undefined {
  return clipIds.length === 1 ? clipIds[0] : undefined;
}

function listClipIds(project: Project): string[] {
  return listClips(project).map(clip => clip.id);
}

/** Selects a project's only clip at first, and later each clip that an edit adds on its own. */
export function useClipSelection() {
  const { session } = useOpenProject();
  const [chosenId, selectClip] = useState(() => findSingleId(listClipIds(session.getProject())));
  const selectedClipId = useCommittedProject(project =>
    chosenId !== undefined && findClip(project, chosenId) ? chosenId : undefined,
  );

  useEffect(
    () =>
      session.store.subscribe(({ project }, previous) => {
        if (project.tracks === previous.project.tracks) return;
        const previousIds = new Set(listClipIds(previous.project));
        const addedId = findSingleId(listClipIds(project).filter(id => !previousIds.has(id)));
        if (addedId) selectClip(addedId);
      }),
    [session],
  );
  return { selectedClipId, selectClip };
}
