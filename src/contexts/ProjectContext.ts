import { createContext, useContext, useEffect } from 'react';
import { useStore } from 'zustand';
import type { Clip, Project } from '../model/project';
import type { AnalysisState } from '../services/project/AnalysisStore';
import { getVisibleProject } from '../services/project/ProjectSession';
import type { OpenProject } from '../services/project/Workspace';

export const ProjectContext = createContext<OpenProject | null>(null);

export function useOpenProject(): OpenProject {
  const openProject = useContext(ProjectContext);
  if (!openProject) throw new Error('useOpenProject requires a ProjectContext provider');
  return openProject;
}

/** Selects from the project with any preview applied. `select` must not create an object. */
export function useProject<Value>(select: (project: Project) => Value): Value {
  return useStore(useOpenProject().session.store, state => select(getVisibleProject(state)));
}

/** Selects from the project without its preview. `select` must not create an object. */
export function useCommittedProject<Value>(select: (project: Project) => Value): Value {
  return useStore(useOpenProject().session.store, state => select(state.project));
}

/** Returns the analysis of the clip's asset in the given mode, and starts it when needed. */
export function useAnalysis(clip: Clip, polyphonic = clip.noteMap.polyphonic): AnalysisState {
  const { analyses } = useOpenProject();
  const state = useStore(analyses.store, () => analyses.getAnalysisState(clip.assetId, polyphonic));
  useEffect(() => {
    if (analyses.getAnalysisState(clip.assetId, polyphonic).status === 'pending') {
      analyses.requestAnalysis(clip, polyphonic);
    }
  }, [analyses, clip, polyphonic]);
  return state;
}
