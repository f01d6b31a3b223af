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
  const { clip, shownNotes, selectedNoteIds, tuning } = useNoteEditor();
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

    function describeNotes(notes: readonly Note[], title: string): Summary {
      const count = notes.filter(note => isOffPitch(note, tuning)).length;
      return count > 0
        ? { title, status: t('status.offPitch', { count }), statusColor: 'warning' }
        : { title, status: t('status.inTune'), statusColor: 'accent' };
    }

    const selected = (visibleNotes ?? shownNotes).filter(note => selectedNoteIds.has(note.id));
    const described = selected.length > 0 ? selected : shownNotes;
    const summary =
      selected.length === 1
        ? describeNote(selected[0])
        : describeNotes(described, t('noteCount', { count: described.length }));
    return { ...summary, description: `${summary.title}, ${summary.status}` };
  }, [formatPitch, selectedNoteIds, shownNotes, t, tuning, visibleNotes]);
}
