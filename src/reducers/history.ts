import { applyPatches, enablePatches, produceWithPatches, type Patch } from 'immer';
import type { Project, ProjectMetadata } from '../model/project';

enablePatches();

/** Changes an Immer draft of the project, but none of its `ProjectMetadata` fields. */
export type ProjectRecipe = (draft: Project) => void;

export interface HistoryEntry {
  /** Position in the history, from 1. */
  seq: number;
  /** Identifies the kind of edit, such as `notes.pitch`. It is not user text. */
  label: string;
  patch: Patch[];
  inverse: Patch[];
}

export interface HistoryState {
  project: Project;
  /** `seq` of the last applied entry, or 0 at the baseline. */
  appliedSeq: number;
  /** `seq` of the last entry. The entries after `appliedSeq` can be redone. */
  lastSeq: number;
  /** The entries that storage does not hold yet, in order. */
  unsavedEntries: HistoryEntry[];
}

export type HistoryAction =
  | { type: 'edit'; label: string; recipe: ProjectRecipe; timestamp: number }
  | { type: 'editBaseline'; recipe: ProjectRecipe; timestamp: number }
  | { type: 'undo' | 'redo'; entry: HistoryEntry; timestamp: number }
  | { type: 'setMetadata'; metadata: Partial<ProjectMetadata> }
  | { type: 'confirmSave'; entries: HistoryEntry[] };

function markEdited(project: Project, timestamp: number): Project {
  return { ...project, updatedAt: timestamp, isDraft: true };
}

/** Immer would take a recipe's return value for the new state, so it is discarded. */
export function runRecipe(project: Project, recipe: ProjectRecipe) {
  return produceWithPatches(project, draft => {
    recipe(draft);
  });
}

export function reduceHistory(state: HistoryState, action: HistoryAction): HistoryState {
  switch (action.type) {
    case 'edit': {
      const [project, patch, inverse] = runRecipe(state.project, action.recipe);
      if (patch.length === 0) return state;
      const seq = state.appliedSeq + 1;
      return {
        project: markEdited(project, action.timestamp),
        appliedSeq: seq,
        lastSeq: seq,
        unsavedEntries: [
          ...state.unsavedEntries.filter(entry => entry.seq < seq),
          { seq, label: action.label, patch, inverse },
        ],
      };
    }
    case 'editBaseline': {
      const [project] = runRecipe(state.project, action.recipe);
      return { ...state, project: markEdited(project, action.timestamp) };
    }
    case 'undo':
    case 'redo': {
      const { seq, patch, inverse } = action.entry;
      const isUndo = action.type === 'undo';
      const project = applyPatches(state.project, isUndo ? inverse : patch);
      const appliedSeq = isUndo ? seq - 1 : seq;
      return { ...state, project: markEdited(project, action.timestamp), appliedSeq };
    }
    case 'setMetadata':
      return { ...state, project: { ...state.project, ...action.metadata } };
    case 'confirmSave': {
      const savedEntries = new Set(action.entries);
      const unsavedEntries = state.unsavedEntries.filter(entry => !savedEntries.has(entry));
      return { ...state, unsavedEntries };
    }
  }
}
