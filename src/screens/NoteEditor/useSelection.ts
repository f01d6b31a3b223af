import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { getNoteIds } from '../../music/noteRanges';
import type { ScreenProps } from '../../navigation/routes';
import type { NoteBox } from './canvas/noteBoxes';
import type { EditedClip } from './useEditedClip';

export interface Selection {
  /** Holds only notes that the clip shows, also after an undo has removed others. */
  selectedNoteIds: ReadonlySet<string>;
  selectedBoxes: readonly NoteBox[];
  selectNotes: (noteIds: ReadonlySet<string>) => void;
  /** Opens another clip in this screen, with `noteId` selected. */
  switchClip: (clipId: string, noteId?: string) => void;
}

export function useSelection({ clip, polyphonic, boxes }: EditedClip): Selection {
  const navigation = useNavigation<ScreenProps<'NoteEditor'>['navigation']>();
  const clipId = clip.id;
  // Note ids repeat across clips and modes, so a selection applies only where it was made.
  const [chosen, setChosen] = useState<{
    clipId: string;
    polyphonic: boolean;
    noteIds: ReadonlySet<string>;
  }>();

  return useMemo(() => {
    const isCurrent = chosen?.clipId === clipId && chosen.polyphonic === polyphonic;
    const selectedBoxes = isCurrent ? boxes.filter(box => chosen.noteIds.has(box.note.id)) : [];
    return {
      selectedBoxes,
      selectedNoteIds: getNoteIds(selectedBoxes.map(box => box.note)),
      selectNotes: noteIds => setChosen({ clipId, polyphonic, noteIds }),
      switchClip(nextClipId, noteId) {
        setChosen({ clipId: nextClipId, polyphonic, noteIds: new Set(noteId ? [noteId] : []) });
        navigation.setParams({ clipId: nextClipId });
      },
    };
  }, [boxes, chosen, clipId, navigation, polyphonic]);
}
