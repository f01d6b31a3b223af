import { useEffect, useState } from 'react';
import { useCommittedProject, useOpenProject } from '../../contexts/ProjectContext';
import type { Project } from '../../model/project';
import { findClip, getClip, listClips } from '../../model/projectQueries';

function findOnlyClipId(project: Project): string | undefined {
  const clips = listClips(project);
  return clips.length === 1 ? clips[0].id : undefined;
}

/** Of several added clips, such as two stems, returns the first that is not on a muted track. */
function findAddedClipId(project: Project, previous: Project): string | undefined {
  const previousIds = new Set(listClips(previous).map(clip => clip.id));
  const addedIds = listClips(project)
    .map(clip => clip.id)
    .filter(id => !previousIds.has(id));
  return addedIds.find(id => !getClip(project, id).track.mute) ?? addedIds.at(0);
}

/** Selects a project's only clip at first, and later each clip that an edit adds. */
export function useClipSelection() {
  const { session } = useOpenProject();
  const [chosenId, selectClip] = useState(() => findOnlyClipId(session.getProject()));
  const selectedClipId = useCommittedProject(project =>
    chosenId !== undefined && findClip(project, chosenId) ? chosenId : undefined,
  );

  useEffect(
    () =>
      session.store.subscribe(({ project }, previous) => {
        if (project.tracks === previous.project.tracks) return;
        const addedId = findAddedClipId(project, previous.project);
        if (addedId) selectClip(addedId);
      }),
    [session],
  );

  return { selectedClipId, selectClip };
}
