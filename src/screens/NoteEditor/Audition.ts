import type { Mix, MixClip } from '@pitchloom/audio-engine';
import type { Note } from '../../model/note';
import type { Clip } from '../../model/project';
import { getClip } from '../../model/projectQueries';
import { getTimeShifts } from '../../music/noteRanges';
import { getSoundingRange } from '../../music/phrases';
import { createMixClip } from '../../services/engine/createMix';
import type { Services } from '../../services/interfaces/Services';
import type { Unsubscribe } from '../../services/interfaces/Unsubscribe';
import { getVisibleProject } from '../../services/project/ProjectSession';
import type { OpenProject } from '../../services/project/Workspace';

/** A held note is recognised well within this time. */
const MAX_AUDITION_SEC = 2.5;
/** A long breath before a note would delay the sound that the user asked for. */
const MAX_LEAD_IN_SEC = 0.12;

export function mapMixClip(mix: Mix, clipId: string, mapClip: (clip: MixClip) => MixClip): Mix {
  const tracks = mix.tracks.map(track => ({
    ...track,
    clips: track.clips.map(clip => (clip.id === clipId ? mapClip(clip) : clip)),
  }));
  return { ...mix, tracks };
}

/** Plays single notes of one clip. During playback, edits are heard in the mix instead. */
export class Audition {
  private removeDraft: Unsubscribe | undefined;

  constructor(
    private readonly services: Pick<Services, 'engine' | 'files'>,
    private readonly openProject: OpenProject,
    private readonly clipId: string,
    private readonly detectedNotes: readonly Note[],
    private readonly onFailure: (error: unknown) => void,
  ) {}

  /** Plays the note as the project has it now, including any preview. */
  playNote(noteId: string): void {
    if (!this.isPlaying()) this.playClipNote(this.getVisibleClip(), noteId);
  }

  /** Makes `notes` heard without changing the project, and so without a render, until `endDraft`. */
  playDraft(notes: Note[], noteId: string): void {
    const clip = this.getVisibleClip();
    const draftClip = { ...clip, noteMap: { ...clip.noteMap, notes } };
    if (!this.isPlaying()) return this.playClipNote(draftClip, noteId);
    const mixClip = this.createMixClip(draftClip);
    const removePrevious = this.removeDraft;
    this.removeDraft = this.openProject.playback.addMixTransform(mix =>
      mapMixClip(mix, this.clipId, () => mixClip),
    );
    removePrevious?.();
  }

  endDraft(): void {
    this.removeDraft?.();
    this.removeDraft = undefined;
  }

  close(): void {
    this.endDraft();
    this.services.engine.stopAudition();
  }

  private isPlaying(): boolean {
    return this.openProject.playback.store.getState().isPlaying;
  }

  private getVisibleClip(): Clip {
    return getClip(getVisibleProject(this.openProject.session.store.getState()), this.clipId).clip;
  }

  private createMixClip(clip: Clip): MixClip {
    const project = this.openProject.session.getProject();
    return createMixClip(project, clip, this.services.files.documentDirectory);
  }

  private playClipNote(clip: Clip, noteId: string): void {
    const { polyphonic } = clip.noteMap;
    const notes = clip.noteMap.notes ?? [...this.detectedNotes];
    const index = notes.findIndex(note => note.id === noteId);
    if (index < 0) return;
    const note = notes[index];
    const shifts = getTimeShifts(notes, polyphonic);
    const onsetSec = note.startSec + shifts.startSec[index];
    const endSec = note.startSec + note.lengthSec + shifts.endSec[index];
    const sounding = getSoundingRange([{ note, startSec: onsetSec, endSec }]);
    // The engine needs every note of a chord to isolate one, also before the clip's first edit.
    const hasAllNotes = clip.noteMap.notes !== null || !polyphonic;
    const heardClip = hasAllNotes ? clip : { ...clip, noteMap: { ...clip.noteMap, notes } };
    this.services.engine
      .auditionNote({
        clip: this.createMixClip(heardClip),
        range: {
          startSec: Math.max(sounding.startSec, onsetSec - MAX_LEAD_IN_SEC, clip.inSec),
          endSec: Math.min(sounding.endSec, onsetSec + MAX_AUDITION_SEC, clip.outSec),
        },
        soloNoteIndex: polyphonic ? index : undefined,
      })
      .catch(this.onFailure);
  }
}
