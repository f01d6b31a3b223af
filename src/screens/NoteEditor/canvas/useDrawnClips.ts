import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useCommittedProject, useOpenProject, useProject } from '../../../contexts/ProjectContext';
import type { Analysis } from '../../../model/analysis';
import { NEUTRAL_NOTE_EDITS } from '../../../model/note';
import type { Clip, Track } from '../../../model/project';
import { findClip } from '../../../model/projectQueries';
import { getTrackColor } from '../../../theme/themes';
import type { EditedClip } from '../useEditedClip';
import type { DrawnClip, OtherClip } from './figures';
import { createNoteBoxes, type NoteBox } from './noteBoxes';

export interface DrawnClips {
  /** With any preview applied, or with no edits while they are bypassed. */
  openClip: DrawnClip;
  /** The boxes that a preview shows as dashed outlines. */
  originalBoxes: readonly NoteBox[];
  otherClips: OtherClip[];
}

const NO_BOXES: readonly NoteBox[] = [];

/** Clips are immutable, so an edit or a preview lays out only the clip that it changed. */
const soundingBoxesByClip = new WeakMap<Clip, { referenceHz: number; boxes: NoteBox[] }>();

function getSoundingBoxes(clip: Clip, analysis: Analysis, referenceHz: number): NoteBox[] {
  const cached = soundingBoxesByClip.get(clip);
  if (cached?.referenceHz === referenceHz) return cached.boxes;
  const allBoxes = createNoteBoxes(clip.noteMap.notes ?? analysis.notes, clip, referenceHz);
  const boxes = allBoxes.filter(box => !box.note.isMuted);
  soundingBoxesByClip.set(clip, { referenceHz, boxes });
  return boxes;
}

/** A backing track's notes would hide the melody, so only parts of the same kind are shown. */
function isRelatedPart(track: Track, clip: Clip, openClip: Clip): boolean {
  if (clip.mute || clip.id === openClip.id) return false;
  if (clip.noteMap.polyphonic !== openClip.noteMap.polyphonic) return false;
  const isSung = track.kind === 'vocals' || track.kind === 'recording';
  return isSung || clip.assetId === openClip.assetId || clip.noteMap.notes !== null;
}

/** Returns the notes that the canvas draws. */
export function useDrawnClips(edited: EditedClip, bypassEdits: boolean): DrawnClips {
  const { clip, analysis, polyphonic, notes, boxes, tuning } = edited;
  const { referenceHz } = tuning;
  const { analyses } = useOpenProject();
  const tracks = useProject(project => project.tracks);
  const committedTracks = useCommittedProject(project => project.tracks);
  const previewNotes =
    useProject(project => findClip(project, clip.id)?.clip.noteMap.notes) ?? notes;
  const analysesByClipId = useStore(
    analyses.store,
    useShallow(() =>
      Object.fromEntries(
        tracks
          .flatMap(track => track.clips)
          .map(other => [other.id, analyses.getReadyAnalysis(other.assetId, polyphonic)]),
      ),
    ),
  );

  const openClip = useMemo(() => {
    if (!bypassEdits && previewNotes === notes) return { boxes, analysis, polyphonic };
    const drawnNotes = bypassEdits
      ? notes.map(note => ({ ...note, ...NEUTRAL_NOTE_EDITS }))
      : previewNotes;
    return { boxes: createNoteBoxes(drawnNotes, clip, referenceHz), analysis, polyphonic };
  }, [analysis, boxes, bypassEdits, clip, notes, polyphonic, previewNotes, referenceHz]);

  const otherClips = useMemo(
    () =>
      tracks.flatMap(track =>
        track.clips.flatMap(other => {
          const otherAnalysis = analysesByClipId[other.id];
          if (!otherAnalysis || !isRelatedPart(track, other, clip)) return [];
          return {
            clipId: other.id,
            boxes: getSoundingBoxes(other, otherAnalysis, referenceHz),
            analysis: otherAnalysis,
            polyphonic,
            color: getTrackColor(track.colorIndex),
            isPreview: !committedTracks.some(({ id }) => id === track.id),
          };
        }),
      ),
    [analysesByClipId, clip, committedTracks, polyphonic, referenceHz, tracks],
  );

  const originalBoxes = openClip.boxes === boxes || bypassEdits ? NO_BOXES : boxes;
  return useMemo(
    () => ({ openClip, originalBoxes, otherClips }),
    [openClip, originalBoxes, otherClips],
  );
}
