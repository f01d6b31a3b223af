import path from 'node:path';
import type { Note } from '../../src/model/note';
import { applyNoteEdits } from '../../src/reducers/notes';
import type { AudioEngine } from '../../src/services/interfaces/AudioEngine';
import { writeNotesCsv, writePitchCsv } from './analysisCsv';
import { ClipProject } from './ClipProject';
import type { EngineJob, NoteEditRequest } from './jobs';

function applyEditRequest(notes: readonly Note[], request: NoteEditRequest): Note[] {
  const { atSec, midiPitch, ...edits } = request;
  const selectedNotes = notes.filter(
    ({ startSec, lengthSec, detectedMidi }) =>
      (atSec === undefined || (atSec >= startSec && atSec < startSec + lengthSec)) &&
      (midiPitch === undefined || Math.round(detectedMidi) === midiPitch),
  );
  return applyNoteEdits(notes, new Set(selectedNotes.map(note => note.id)), edits);
}

/** `scratchDirectory` is empty, and holds the job's derived and intermediate files. */
export async function runJob(
  engine: AudioEngine,
  job: EngineJob,
  scratchDirectory: string,
): Promise<void> {
  engine.setDirectories(scratchDirectory, scratchDirectory);
  const project = await ClipProject.importFile(engine, job);

  switch (job.command) {
    case 'analyse': {
      const analysis = await project.analyseClip();
      writeNotesCsv(`${job.outputPrefix}.notes.csv`, analysis);
      if (!job.polyphonic) writePitchCsv(`${job.outputPrefix}.f0.csv`, analysis);
      return;
    }
    case 'edit': {
      const { notes } = await project.analyseClip();
      project.setNotes(job.edits.reduce(applyEditRequest, notes));
      return project.exportFile(job.outputPath, 'wav');
    }
    case 'export':
      return project.exportFile(job.outputPath, job.format, job.bitrateKbps);
    case 'separate': {
      // The name keys the derived files, so it must differ from the input's.
      const getStemPath = (stem: string) =>
        path.join(scratchDirectory, `${path.basename(scratchDirectory)}-${stem}`);
      await project.separateVocals(getStemPath('vocals'), getStemPath('backing'));
      for (const stem of ['vocals', 'backing']) {
        const stemOptions = { ...job, inputPath: getStemPath(stem) };
        const stemProject = await ClipProject.importFile(engine, stemOptions);
        await stemProject.exportFile(`${job.outputPrefix}.${stem}.wav`, 'wav');
      }
      return;
    }
    default:
      throw new Error(`Unknown command in job ${JSON.stringify(job)}`);
  }
}
