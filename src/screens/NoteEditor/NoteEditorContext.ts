import { createContext, useContext } from 'react';
import type { Note } from '../../model/note';
import type { LaneChord } from '../../music/chordLane';
import type { SnapMode } from '../../music/snapping';
import type { Audition } from './Audition';
import type { ViewportController } from './canvas/useViewport';
import type { CanvasFrame } from './canvas/viewport';
import type { EditedClip } from './useEditedClip';
import type { Selection } from './useSelection';

/** An in-screen panel, which takes the place of the inspector and the toolbar. */
export type Panel =
  | { name: 'tune' | 'timing' | 'harmony' | 'key'; segment?: undefined }
  | { name: 'revoice'; segment?: LaneChord }
  | { name: 'chordName'; segment: LaneChord };

export type Dialog = 'menu' | 'snap' | 'track' | 'addNote' | 'confirmMerge' | 'confirmMode';

/** What floats at the top of the canvas. */
export type Banner = 'addNote' | 'suggestChords' | 'hint' | 'modeSwitch';

export interface EditorUiState {
  panel: Panel | null;
  dialog: Dialog | null;
  snapMode: SnapMode;
  /** True while the unedited take is heard and drawn. */
  bypassEdits: boolean;
  /** True while the next tap on the canvas adds a note. */
  isAddingNote: boolean;
  isSuggestionDismissed: boolean;
  /** Null until the first layout. */
  canvasSize: Pick<CanvasFrame, 'width' | 'height'> | null;
}

export interface NoteEditor extends EditedClip, Selection, EditorUiState {
  isPanelOpen: boolean;
  banner: Banner | null;
  chords: readonly LaneChord[];
  view: ViewportController;
  audition: Audition;
  updateUi: (changes: Partial<EditorUiState>) => void;
  /** Stores the clip's whole note list as one undo step. */
  applyNotes: (historyLabel: string, notes: readonly Note[]) => void;
}

export const NoteEditorContext = createContext<NoteEditor | null>(null);

export function useNoteEditor(): NoteEditor {
  const editor = useContext(NoteEditorContext);
  if (!editor) throw new Error('useNoteEditor requires a NoteEditorProvider');
  return editor;
}
