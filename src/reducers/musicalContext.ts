import type { MusicalContext } from '../model/musicalContext';
import type { Note } from '../model/note';
import type { Project } from '../model/project';
import { listSourceTracks } from '../music/trackRoles';

export type ContextValues = Partial<MusicalContext>;

const CONTEXT_FIELDS = [
  'key',
  'referenceHz',
  'bpm',
  'gridOffsetSec',
  'beatsPerBar',
  'beatUnit',
] as const satisfies (keyof MusicalContext)[];

function isFieldEqual(left: ContextValues, right: ContextValues, field: keyof MusicalContext) {
  if (field !== 'key') return left[field] === right[field];
  return left.key?.tonic === right.key?.tonic && left.key?.scale === right.key?.scale;
}

export function areContextsEqual(left: ContextValues, right: ContextValues): boolean {
  return CONTEXT_FIELDS.every(field => isFieldEqual(left, right, field));
}

/** Returns `overrides` with `values` set. A value that equals the detected one is no override. */
function overrideContext(
  overrides: ContextValues,
  values: ContextValues,
  detected: ContextValues,
): ContextValues {
  const result = { ...overrides, ...values };
  for (const field of CONTEXT_FIELDS) {
    if (field in values && isFieldEqual(values, detected, field)) delete result[field];
  }
  return result;
}

/** Overrides `values` in a draft, and leaves it untouched when nothing changes. */
export function setContextOverrides(draft: Project, values: ContextValues): void {
  const overrides = overrideContext(draft.contextOverrides, values, draft.detectedContext);
  if (!areContextsEqual(overrides, draft.contextOverrides)) draft.contextOverrides = overrides;
}

function hasNote(project: Project, predicate: (note: Note) => boolean): boolean {
  return listSourceTracks(project).some(track =>
    track.clips.some(clip => clip.noteMap.notes?.some(predicate)),
  );
}

/**
 * Returns the project's detected context with a new detection applied. A detected key stays once a
 * pitch is edited, and the grid stays once a note is moved, since those edits were made against them.
 */
export function mergeDetectedContext(project: Project, detection: ContextValues): ContextValues {
  const previous = project.detectedContext;
  const { key, referenceHz, bpm, gridOffsetSec } = detection;
  const isKeyInUse = previous.key && hasNote(project, note => note.pitchOffsetCents !== 0);
  const isGridInUse = hasNote(project, note => note.timeOffsetSec !== 0);
  return {
    ...previous,
    ...(key && !isKeyInUse && { key, referenceHz }),
    ...(bpm !== undefined && !isGridInUse && { bpm, gridOffsetSec }),
  };
}
