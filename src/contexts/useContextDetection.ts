import { useEffect } from 'react';
import { useStore } from 'zustand';
import { describeDetectionInputs } from '../services/project/ContextDetector';
import { useCommittedProject, useOpenProject } from './ProjectContext';

/** Keeps the project's detected key, tuning reference and tempo up to date while it is mounted. */
export function useContextDetection(): void {
  const { session, analyses, contextDetector } = useOpenProject();
  const inputsAfterEdit = useCommittedProject(project =>
    describeDetectionInputs(project, analyses),
  );
  const inputsAfterAnalysis = useStore(analyses.store, () =>
    describeDetectionInputs(session.getProject(), analyses),
  );
  useEffect(() => {
    contextDetector.updateContext();
  }, [contextDetector, inputsAfterEdit, inputsAfterAnalysis]);
}
