import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Project } from '../model/project';
import { findClip } from '../model/projectQueries';
import { createTrackLane, markPreviewChords, type LaneChord } from '../music/chordLane';
import { getAccompanimentTrack } from '../services/project/ContextDetector';
import { useCommittedProject, useOpenProject, useProject } from './ProjectContext';
import { useCommittedMusicalContext } from './useMusicalContext';

/** Naming the chords of more notes again for every step of a preview would make a drag stutter. */
const MAX_PREVIEW_NOTE_COUNT = 2000;

/**
 * Returns the project's chords in project time, once `useContextDetection` has analysed the
 * accompaniment. When `openClipId` names a clip in Chords mode, they come from that clip's track.
 */
export function useChordLane(openClipId?: string): LaneChord[] {
  const { analyses } = useOpenProject();
  const context = useCommittedMusicalContext();
  const assets = useCommittedProject(project => project.assets);
  const notesByAssetId = useStore(
    analyses.store,
    useShallow(() =>
      Object.fromEntries(
        Object.keys(assets).map(id => [id, analyses.getReadyAnalysis(id, true)?.notes]),
      ),
    ),
  );

  function selectTrack(project: Project) {
    const open = openClipId === undefined ? undefined : findClip(project, openClipId);
    const isOwnSource = open?.clip.noteMap.polyphonic && open.track.kind !== 'harmony';
    return isOwnSource ? open.track : getAccompanimentTrack(project, analyses);
  }
  const clips = useCommittedProject(project => selectTrack(project)?.clips);
  const previewClips = useProject(project => selectTrack(project)?.clips);

  const lane = useMemo(
    () => createTrackLane(clips ?? [], notesByAssetId, context),
    [clips, context, notesByAssetId],
  );
  return useMemo(() => {
    if (!previewClips || previewClips === clips) return lane;
    const noteCount = previewClips.reduce(
      (sum, clip) => sum + (clip.noteMap.notes?.length ?? 0),
      0,
    );
    if (noteCount > MAX_PREVIEW_NOTE_COUNT) return lane;
    return markPreviewChords(lane, createTrackLane(previewClips, notesByAssetId, context));
  }, [clips, context, lane, notesByAssetId, previewClips]);
}
