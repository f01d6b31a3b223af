import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AudioAsset } from '../../model/asset';
import { chooseProjectSampleRate, type Project, type ProjectMetadata } from '../../model/project';
import { hasAssets } from '../../model/projectQueries';
import {
  reduceHistory,
  runRecipe,
  type HistoryAction,
  type HistoryState,
  type ProjectRecipe,
} from '../../reducers/history';
import { logFailure } from '../diagnosticLog';
import type { Database } from '../interfaces/Database';
import { loadHistoryEntry } from '../storage/projectReader';
import { saveProject } from '../storage/projectWriter';
import { AutoSaver } from './AutoSaver';

export interface SessionState extends HistoryState {
  /** The project with an unfinished edit applied. It is played and drawn, but never stored. */
  previewProject: Project | null;
}

export function getVisibleProject(state: SessionState): Project {
  return state.previewProject ?? state.project;
}

/** The open project: its edits, history and auto-draft. */
export class ProjectSession {
  readonly store: StoreApi<SessionState>;
  readonly autoSaver = new AutoSaver(() => this.writeChanges());

  private savedProject: Project;
  private previewRecipe: ProjectRecipe | null = null;
  private lastHistoryStep = Promise.resolve();

  /** `storedState` is what `database` holds for the project. */
  constructor(
    private readonly database: Database,
    storedState: HistoryState,
  ) {
    this.savedProject = storedState.project;
    this.store = createStore<SessionState>(() => ({ ...storedState, previewProject: null }));
  }

  /** Returns the committed project, without any preview. */
  getProject(): Project {
    return this.store.getState().project;
  }

  /** Makes one history entry and ends any preview. */
  applyEdit(label: string, recipe: ProjectRecipe): void {
    this.previewRecipe = null;
    this.dispatch({ type: 'edit', label, recipe, timestamp: Date.now() });
  }

  /** Applies `recipe` to the committed project, in place of any earlier preview. */
  previewEdit(recipe: ProjectRecipe): void {
    this.previewRecipe = recipe;
    this.store.setState({ previewProject: this.createPreview(this.getProject()) });
  }

  cancelPreview(): void {
    this.previewRecipe = null;
    this.store.setState({ previewProject: null });
  }

  /**
   * Registers `assets` and applies `recipe`, which places them. The first audio sets the sample
   * rate. The first import into an unedited project becomes its baseline, with no history entry.
   */
  addAudio(label: string, assets: AudioAsset[], recipe: ProjectRecipe): void {
    const { project, lastSeq } = this.store.getState();
    const isFirstAudio = !hasAssets(project);
    this.cancelPreview();
    this.setMetadata({
      assets: { ...project.assets, ...Object.fromEntries(assets.map(asset => [asset.id, asset])) },
      sampleRate: isFirstAudio ? chooseProjectSampleRate(assets[0].sampleRate) : project.sampleRate,
    });
    if (isFirstAudio && lastSeq === 0 && assets[0].source !== 'recording') {
      this.dispatch({ type: 'editBaseline', recipe, timestamp: Date.now() });
    } else {
      this.applyEdit(label, recipe);
    }
  }

  setMetadata(metadata: Partial<ProjectMetadata>): void {
    this.dispatch({ type: 'setMetadata', metadata });
  }

  undoEdit(): Promise<void> {
    return this.queueHistoryStep('undo');
  }

  redoEdit(): Promise<void> {
    return this.queueHistoryStep('redo');
  }

  private createPreview(project: Project): Project | null {
    return this.previewRecipe && runRecipe(project, this.previewRecipe)[0];
  }

  private dispatch(action: HistoryAction): void {
    const previous = this.store.getState();
    const next = reduceHistory(previous, action);
    this.store.setState({ ...next, previewProject: this.createPreview(next.project) });
    if (next.project !== previous.project) this.autoSaver.scheduleSave();
  }

  /** Entries are read from storage on demand, so quick repeated steps wait for each other. */
  private queueHistoryStep(type: 'undo' | 'redo'): Promise<void> {
    this.lastHistoryStep = this.lastHistoryStep
      .then(() => this.applyHistoryStep(type))
      .catch(error => logFailure(type, error));
    return this.lastHistoryStep;
  }

  private async applyHistoryStep(type: 'undo' | 'redo'): Promise<void> {
    const { project, appliedSeq, lastSeq, unsavedEntries } = this.store.getState();
    const seq = type === 'undo' ? appliedSeq : appliedSeq + 1;
    if (seq < 1 || seq > lastSeq) return;
    const entry =
      unsavedEntries.find(candidate => candidate.seq === seq) ??
      (await loadHistoryEntry(this.database, project.id, seq));
    const wasEditedDuringLoad = this.store.getState().appliedSeq !== appliedSeq;
    if (wasEditedDuringLoad) return;
    this.previewRecipe = null;
    this.dispatch({ type, entry, timestamp: Date.now() });
  }

  private async writeChanges(): Promise<void> {
    const state = this.store.getState();
    await saveProject(this.database, state, this.savedProject);
    this.savedProject = state.project;
    const action = { type: 'confirmSave', entries: state.unsavedEntries } as const;
    this.store.setState(current => reduceHistory(current, action));
  }
}
