import type { Note } from '../../../model/note';

export interface PanelProps {
  clipId: string;
  /** The clip's whole committed list, including notes that a trim hides. */
  notes: readonly Note[];
  selectedNoteIds: ReadonlySet<string>;
  onClose: () => void;
}
