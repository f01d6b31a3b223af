import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useCommittedProject } from '../../contexts/ProjectContext';
import type { Clip, Project } from '../../model/project';
import { findClip, type ClipLocation } from '../../model/projectQueries';

/** Returns the clip that plays the audio of `removedClip`: a voice's lead, or a clip before its split. */
function findSourceClip(project: Project, removedClip: Clip): ClipLocation | undefined {
  const { assetId, inSec, outSec } = removedClip;
  return project.tracks
    .filter(track => track.kind !== 'harmony')
    .flatMap(track => track.clips.map(clip => ({ track, clip })))
    .find(({ clip }) => clip.assetId === assetId && clip.inSec < outSec && clip.outSec > inSec);
}

/** Returns the clip with `clipId` or, after an undo has removed it, the clip that it was made from. */
export function useOpenClip(clipId: string): ClipLocation | undefined {
  const [lastClip, setLastClip] = useState<Clip>();
  const location = useCommittedProject(
    useShallow(
      project => findClip(project, clipId) ?? (lastClip && findSourceClip(project, lastClip)),
    ),
  );
  if (location?.clip.id === clipId && lastClip?.id !== clipId) setLastClip(location.clip);
  return location;
}
