import { createStore } from 'zustand/vanilla';
import { createProject, type Project } from '../../model/project';
import { hasAssets, hasDefaultTitle } from '../../model/projectQueries';
import type { HistoryState } from '../../reducers/history';
import { logFailure } from '../diagnosticLog';
import type { Services } from '../interfaces/Services';
import { loadUnfinishedTake } from '../recording/takes';
import { deleteAssetFiles } from '../storage/assetFiles';
import {
  deleteProjectRows,
  markProjectUnreadable,
  renameProject,
} from '../storage/projectCatalogue';
import { loadProject } from '../storage/projectReader';
import { saveProject } from '../storage/projectWriter';
import { AnalysisStore } from './AnalysisStore';
import { ContextDetector } from './ContextDetector';
import { Playback } from './Playback';
import { ProjectSession } from './ProjectSession';

export interface OpenProject {
  session: ProjectSession;
  playback: Playback;
  analyses: AnalysisStore;
  contextDetector: ContextDetector;
}

/** Holds the open project's id. It is still set at launch if the process ended without closing. */
const OPEN_PROJECT_KEY = 'openProjectId';
const MAX_PCM_CACHE_BYTE_COUNT = 2 * 1000 ** 3;

/** Opens, closes and deletes projects. At most one is open. */
export class Workspace {
  readonly store = createStore<{ openProject: OpenProject | null }>(() => ({ openProject: null }));

  /** The open session, and closed ones whose edits could not be written yet, by project id. */
  private readonly sessions = new Map<string, ProjectSession>();

  constructor(private readonly services: Services) {}

  getOpenProject(): OpenProject | null {
    return this.store.getState().openProject;
  }

  createProject(title: string): Promise<OpenProject> {
    return this.openNewProject(createProject(title));
  }

  /** Creates a project that is named after its first import, and discarded if closed untouched. */
  createUntitledProject(defaultTitle: string): Promise<OpenProject> {
    return this.openNewProject({ ...createProject(defaultTitle), defaultTitle });
  }

  /** Rejects, and marks the project in the Library, if it cannot be read. */
  async openProject(projectId: string): Promise<OpenProject> {
    const openProject = await this.activateProject(projectId);
    await this.storeOpenProjectId(projectId);
    return openProject;
  }

  /**
   * Reopens the project that was open when the process last ended, if any. Its id is stored again
   * only at the next edit, so a project that crashes the app on opening does so once.
   */
  async recoverProject(): Promise<OpenProject | null> {
    const projectId = await this.services.keyValueStore.getItem(OPEN_PROJECT_KEY);
    if (!projectId) return null;
    await this.storeOpenProjectId(null);
    const openProject = await this.activateProject(projectId).catch(() => null);
    const unsubscribe = openProject?.session.store.subscribe((state, previous) => {
      if (state.project.updatedAt === previous.project.updatedAt) return;
      unsubscribe?.();
      this.storeOpenProjectId(projectId);
    });
    return openProject;
  }

  /** Resolves to false if the last edits are not stored yet. They stay in memory and are retried. */
  async closeProject(): Promise<boolean> {
    const openProject = this.getOpenProject();
    if (!openProject) return true;
    const { session, playback, analyses, contextDetector } = openProject;
    this.store.setState({ openProject: null });
    playback.close();
    contextDetector.close();
    analyses.close();
    session.cancelPreview();
    const isSaved = await session.autoSaver.saveNow();
    const wasReopened = this.getOpenProject()?.session === session;
    if (isSaved && !wasReopened) {
      this.sessions.delete(session.getProject().id);
      await this.discardIfUntouched(session).catch(error => logFailure('discardProject', error));
    }
    if (!this.getOpenProject()) await this.storeOpenProjectId(null);
    return isSaved;
  }

  async saveAllProjects(): Promise<void> {
    await Promise.all([...this.sessions.values()].map(session => session.autoSaver.saveNow()));
  }

  async renameProject(projectId: string, title: string): Promise<void> {
    this.sessions.get(projectId)?.setMetadata({ title });
    await renameProject(this.services.database, projectId, title);
  }

  /** Also deletes the project's assets that no other project uses. */
  async deleteProject(projectId: string): Promise<void> {
    if (this.getOpenProject()?.session.getProject().id === projectId) await this.closeProject();
    await this.sessions.get(projectId)?.autoSaver.discardChanges();
    this.sessions.delete(projectId);
    for (const fileUri of await deleteProjectRows(this.services.database, projectId)) {
      await deleteAssetFiles(this.services, fileUri);
    }
  }

  private async openNewProject(project: Project): Promise<OpenProject> {
    const state: HistoryState = { project, appliedSeq: 0, lastSeq: 0, unsavedEntries: [] };
    await saveProject(this.services.database, state, undefined);
    return this.openProject(project.id);
  }

  private async discardIfUntouched(session: ProjectSession): Promise<void> {
    const { database } = this.services;
    const { project, lastSeq } = session.store.getState();
    if (!hasDefaultTitle(project) || hasAssets(project) || lastSeq > 0) return;
    if (await loadUnfinishedTake(database, project.id)) return;
    await deleteProjectRows(database, project.id);
  }

  private async activateProject(projectId: string): Promise<OpenProject> {
    await this.closeProject();
    const session = this.sessions.get(projectId) ?? (await this.loadSession(projectId));
    this.sessions.set(projectId, session);
    const playback = new Playback(this.services, session);
    const analyses = new AnalysisStore(this.services, session);
    const contextDetector = new ContextDetector(this.services, session, analyses);
    const openProject = { session, playback, analyses, contextDetector };
    this.store.setState({ openProject });
    playback
      .waitUntilLoaded()
      .then(() => this.services.engine.trimCache(MAX_PCM_CACHE_BYTE_COUNT))
      .catch(error => logFailure('trimCache', error));
    return openProject;
  }

  private async loadSession(projectId: string): Promise<ProjectSession> {
    const { database } = this.services;
    const setUnreadable = (isUnreadable: boolean) =>
      markProjectUnreadable(database, projectId, isUnreadable).catch(error =>
        logFailure('markProjectUnreadable', error),
      );
    try {
      const session = new ProjectSession(database, await loadProject(database, projectId));
      await setUnreadable(false);
      return session;
    } catch (error) {
      logFailure('loadProject', error);
      await setUnreadable(true);
      throw error;
    }
  }

  /** A failure only loses the automatic reopening, so it does not stop the caller. */
  private async storeOpenProjectId(projectId: string | null): Promise<void> {
    const { keyValueStore } = this.services;
    const write = projectId
      ? keyValueStore.setItem(OPEN_PROJECT_KEY, projectId)
      : keyValueStore.removeItem(OPEN_PROJECT_KEY);
    await write.catch(error => logFailure('storeOpenProjectId', error));
  }
}
