import type { AnalysisData, TransportUpdate } from '@pitchloom/audio-engine';
import { copyFile, stat, writeFile } from 'node:fs/promises';
import { AppError } from '../../src/services/AppError';
import type { AudioEngine } from '../../src/services/interfaces/AudioEngine';

const DURATION_SEC = 15;
const FRAME_SEC = 0.01;
const NOTE_PITCHES = [57, 60.05, 62.3, 64, 63.62, 67, 65.1, 64, 62, 60.2, 59, 57];
const NOTE_SPACING_SEC = 1.2;
const NOTE_LENGTH_SEC = 1;
const UPDATE_INTERVAL_MS = 50;

/** The header of a mono, 16-bit, 44.1 kHz WAV file with no samples. */
const SILENT_WAV = Buffer.from(
  'UklGRiQAAABXQVZFZm10IBAAAAABAAEARKwAAIhYAQACABAAZGF0YQAAAAA=',
  'base64',
);

function createCurve(getValue: (midi: number, noteSec: number) => number): ArrayBuffer {
  return Float32Array.from({ length: DURATION_SEC / FRAME_SEC }, (_, frame) => {
    const midi = NOTE_PITCHES[Math.floor((frame * FRAME_SEC) / NOTE_SPACING_SEC)];
    const noteSec = (frame * FRAME_SEC) % NOTE_SPACING_SEC;
    return midi && noteSec < NOTE_LENGTH_SEC ? getValue(midi, noteSec) : 0;
  }).buffer;
}

function createFixedAnalysis(): AnalysisData {
  return {
    notes: NOTE_PITCHES.map((midi, index) => ({
      startSec: index * NOTE_SPACING_SEC,
      lengthSec: NOTE_LENGTH_SEC,
      midi,
      leadInSec: 0,
      tailSec: 0,
    })),
    frameSec: FRAME_SEC,
    pitchMidi: createCurve((midi, noteSec) => midi + 0.25 * Math.sin(35 * noteSec)),
    smoothedPitchMidi: createCurve(midi => midi),
    amplitude: createCurve((_, noteSec) => 0.2 * Math.sqrt(Math.sin(Math.PI * noteSec))),
    sibilance: createCurve(() => 0),
    noteEnvelopes: new ArrayBuffer(0),
    isLikelyPolyphonic: false,
  };
}

async function probeAudio(path: string) {
  if ((await stat(path)).size === 0) throw new AppError('unreadable', `${path} is empty`);
  return { durationSec: DURATION_SEC, channelCount: 1, sampleRate: 44100, hasVideo: false };
}

/** An engine with no C++: every file has the same length and notes, and all output is silent. */
export function createFakeEngine(): AudioEngine & { dispose(): void } {
  let transport: TransportUpdate = { isPlaying: false, positionSec: 0, trackLevels: [] };
  let transportListener: (update: TransportUpdate) => void = () => {};
  let isRecording = false;
  let inputTimer: ReturnType<typeof setInterval> | undefined;
  let takeSec = 0;

  function updateTransport(changes: Partial<TransportUpdate>) {
    transport = { ...transport, ...changes };
    transportListener(transport);
  }

  const playbackTimer = setInterval(() => {
    if (!transport.isPlaying) return;
    const positionSec = transport.positionSec + UPDATE_INTERVAL_MS / 1000;
    updateTransport({ positionSec, isPlaying: positionSec < DURATION_SEC });
  }, UPDATE_INTERVAL_MS);

  return {
    setDirectories() {},
    cancelJob() {},
    probeAudio,
    importAudio: (_jobId, input) => probeAudio(input.path),
    extractAudio: (_jobId, videoPath, outputPath) => copyFile(videoPath, outputPath),
    getPeaks: async (_input, { startSec, endSec }, length) =>
      Float32Array.from({ length }, (_, index) => {
        const timeSec = startSec + (index / length) * (endSec - startSec);
        return 0.6 * Math.abs(Math.sin((Math.PI * timeSec) / NOTE_SPACING_SEC));
      }).buffer,
    async deleteDerivedFiles() {},
    async trimCache() {},
    analyseClip: async () => createFixedAnalysis(),
    detectTempo: async () => ({ bpm: 100, downbeatSec: 0, confidence: 1 }),
    async separateVocals(_jobId, { vocalsPath, backingPath }) {
      await Promise.all([writeFile(vocalsPath, SILENT_WAV), writeFile(backingPath, SILENT_WAV)]);
    },
    async renderProject(_jobId, _mix, { outputPath }) {
      await writeFile(outputPath, SILENT_WAV);
      return { durationSec: DURATION_SEC, byteCount: SILENT_WAV.length };
    },
    async loadProject() {},
    startPlayback: async () => updateTransport({ isPlaying: true }),
    pausePlayback: () => updateTransport({ isPlaying: false }),
    seekPlayback: positionSec => updateTransport({ positionSec }),
    setLoop() {},
    async auditionNote() {},
    stopAudition() {},
    setTransportListener(listener) {
      transportListener = listener;
    },
    async openInput(_options, listener) {
      clearInterval(inputTimer);
      inputTimer = setInterval(() => {
        takeSec = isRecording ? takeSec + UPDATE_INTERVAL_MS / 1000 : 0;
        const phase = isRecording ? 'recording' : 'ready';
        listener({ phase, elapsedSec: takeSec, peakLevel: 0, pitchMidi: 0 });
      }, UPDATE_INTERVAL_MS);
    },
    closeInput: () => clearInterval(inputTimer),
    async startRecording({ outputPath }) {
      await writeFile(outputPath, SILENT_WAV);
      isRecording = true;
    },
    async stopRecording() {
      isRecording = false;
      return takeSec;
    },
    dispose() {
      clearInterval(playbackTimer);
      clearInterval(inputTimer);
    },
  };
}
