import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useProject } from '../../contexts/ProjectContext';
import { useMusicNames } from '../../contexts/useMusicNames';
import type { Note } from '../../model/note';
import { findClip } from '../../model/projectQueries';
import { getDeviationCents, getTargetPitch, isOffPitch } from '../../music/intonation';
import type { ColorName } from '../../theme/themes';
import { getNoteColor } from './canvas/figures';
import { useNoteEditor } from './NoteEditorContext';

interface Summary {
  /** A note's name, or a count of notes. */
  title: string;
  status: string;
  statusColor: ColorName;
}

/** Describes the selection with any preview applied, or the whole clip when nothing is selected. */
export function useSelectionSummary(): Summary & { description: string } {
  const { t } = useTranslation('notes');
  const { formatPitch } = useMusicNames();
  const { clip, shownNotes, reviewQueue, selectedNoteIds, tuning } = useNoteEditor();
  const visibleNotes = useProject(project => findClip(project, clip.id)?.clip.noteMap.notes);

  return useMemo(() => {
    function describeNote(note: Note): Summary {
      const statusColor = getNoteColor(note, tuning);
      if (note.isUnpitched) return { title: '–', status: t('status.unpitched'), statusColor };
      const title = formatPitch(getTargetPitch(note, tuning));
      if (note.isMuted) return { title, status: t('status.muted'), statusColor };
      const deviationCents = Math.round(getDeviationCents(note, tuning));
      const cents = Math.abs(deviationCents);
      const offStatus = t(deviationCents > 0 ? 'status.sharp' : 'status.flat', { cents });
      return { title, status: cents === 0 ? t('status.inTune') : offStatus, statusColor };
    }

    function describeNotes(noteCount: number, offPitchCount: number): Summary {
      const title = t('noteCount', { count: noteCount });
      return offPitchCount > 0
        ? { title, status: t('status.offPitch', { count: offPitchCount }), statusColor: 'warning' }
        : { title, status: t('status.inTune'), statusColor: 'accent' };
    }

    function describeSelection(): Summary {
      const notes = (visibleNotes ?? shownNotes).filter(note => selectedNoteIds.has(note.id));
      if (notes.length === 1) return describeNote(notes[0]);
      return describeNotes(notes.length, notes.filter(note => isOffPitch(note, tuning)).length);
    }

    const summary =
      selectedNoteIds.size > 0
        ? describeSelection()
        : describeNotes(
            shownNotes.length,
            reviewQueue.isOffPitchOnly ? reviewQueue.notes.length : 0,
          );
    return { ...summary, description: `${summary.title}, ${summary.status}` };
  }, [formatPitch, reviewQueue, selectedNoteIds, shownNotes, t, tuning, visibleNotes]);
}
