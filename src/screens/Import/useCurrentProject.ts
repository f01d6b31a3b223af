import { useEffect, useState } from 'react';
import { useAppRuntime } from '../../contexts/AppContext';
import { logFailure } from '../../services/diagnosticLog';
import { listProjects } from '../../services/storage/projectCatalogue';

export interface CurrentProject {
  id: string;
  title: string;
  isOpen: boolean;
}

/** Returns the open project or, in the Library, the readable project that was edited last. */
export function useCurrentProject(): CurrentProject | undefined {
  const { services, workspace } = useAppRuntime();
  const [currentProject, setCurrentProject] = useState(() => {
    const project = workspace.getOpenProject()?.session.getProject();
    return project && { id: project.id, title: project.title, isOpen: true };
  });

  useEffect(() => {
    if (workspace.getOpenProject()) return;
    listProjects(services.database).then(
      projects => {
        const latest = projects.find(project => !project.isUnreadable);
        if (latest) setCurrentProject({ id: latest.id, title: latest.title, isOpen: false });
      },
      error => logFailure('listProjects', error),
    );
  }, [services, workspace]);

  return currentProject;
}
