import { useMemo, useState } from 'react';
import { useCommittedProject } from '../../../contexts/ProjectContext';
import { useCommittedMusicalContext } from '../../../contexts/useMusicalContext';
import { areContextsEqual, type ContextValues } from '../../../reducers/musicalContext';

/** Holds a panel's changes to the key and the grid until it applies them. */
export function useContextChanges() {
  const committedContext = useCommittedMusicalContext();
  const detectedContext = useCommittedProject(project => project.detectedContext);
  const overriddenBpm = useCommittedProject(project => project.contextOverrides.bpm);
  const [changes, setChanges] = useState<ContextValues>({});
  const context = useMemo(() => ({ ...committedContext, ...changes }), [changes, committedContext]);
  return {
    /** The committed context with `changes` applied. */
    context,
    detectedContext,
    changes,
    isChanged: !areContextsEqual(context, committedContext),
    isTempoKnown: (changes.bpm ?? overriddenBpm ?? detectedContext.bpm) !== undefined,
    addChanges: (values: ContextValues) => setChanges(previous => ({ ...previous, ...values })),
  };
}
