import { seedDemoProject } from '../../../dev/driver/sampleData';
import { createSingingInput } from '../../../dev/driver/singingInput';
import type { ScreenState, StateContext } from '../ScreenState';
import { openEditor } from './editor';

async function openRecording(context: StateContext) {
  await openEditor(context);
  await context.tapControl(context.t('editor:record'));
}

async function recordUntil(context: StateContext, text: string | RegExp) {
  await openRecording(context);
  await context.tapControl(context.t('recording:start'));
  await context.waitForText(text);
}

function createSingingState(state: ScreenState, amplitude?: number): ScreenState {
  return {
    seedData: seedDemoProject,
    configureHost({ deviceClock }) {
      deviceClock.readInput = createSingingInput(amplitude);
    },
    ...state,
  };
}

export const states: ScreenState[] = [
  { name: 'recording-ready', seedData: seedDemoProject, reachState: openRecording },
  {
    name: 'recording-count-in',
    seedData: seedDemoProject,
    reachState: context => recordUntil(context, context.t('recording:getReady')),
  },
  createSingingState({
    name: 'recording-take',
    isMainScreen: true,
    reachState: context => recordUntil(context, /^0:01\.\d$/),
  }),
  createSingingState(
    { name: 'recording-clipping', reachState: context => recordUntil(context, /^0:01\.\d$/) },
    2,
  ),
  createSingingState({
    name: 'recording-wireless-warning',
    configurePage({ audioSession: { routes } }) {
      routes.outputKind = 'bluetooth';
      routes.inputs.push({ id: '7', kind: 'bluetooth', name: 'Earbuds' });
    },
    async reachState(context) {
      await openRecording(context);
      await context.tapControl(context.t('recording:monitoring'), 'switch');
    },
  }),
  {
    name: 'recording-microphone-denied',
    seedData: seedDemoProject,
    configurePage({ audioSession }) {
      audioSession.isMicrophoneAllowed = false;
    },
    reachState: openRecording,
  },
  createSingingState({
    name: 'recording-interrupted',
    async reachState(context) {
      await recordUntil(context, /^0:01\.\d$/);
      await context.page.evaluate(() => window.previewServices.audioSession.interruptions.emit());
      await context.waitForText(context.t('recording:interruptedTitle'));
    },
  }),
];
