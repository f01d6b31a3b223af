import { useMemo } from 'react';
import { useCommittedProject } from '../../../contexts/ProjectContext';
import { convertAssetToProjectSec, getClip } from '../../../model/projectQueries';
import { placeClipNotes } from '../../../music/noteRanges';
import type { PanelProps } from './panelProps';

/** Returns the committed clip, the notes that it shows, and where the selection starts. */
export function usePanelClip({ clipId, notes, selectedNoteIds }: PanelProps) {
  const clip = useCommittedProject(project => getClip(project, clipId).clip);
  return useMemo(() => {
    const placedNotes = placeClipNotes(notes, clip);
    const firstSelected = placedNotes.find(placed => selectedNoteIds.has(placed.note.id));
    return {
      clip,
      clipNotes: placedNotes.map(placed => placed.note),
      selectionStartSec: firstSelected && convertAssetToProjectSec(clip, firstSelected.startSec),
    };
  }, [clip, notes, selectedNoteIds]);
}
