import { SAMPLE_TITLE, seedDemoProject } from '../../../dev/driver/sampleData';
import { createClip } from '../../../src/model/project';
import type { AppRuntime } from '../../../src/services/AppRuntime';
import type { ScreenState, StateContext } from '../ScreenState';

const REPEAT_COUNT = 6;

/** Repeats the demo song, so that it is longer than a ringtone. */
async function seedLongSong(runtime: AppRuntime) {
  const { session } = await seedDemoProject(runtime);
  session.applyEdit('clip.duplicate', draft => {
    for (const track of draft.tracks) {
      const asset = draft.assets[track.clips[0].assetId];
      for (let index = 1; index < REPEAT_COUNT; index++) {
        track.clips.push(createClip(asset, { startSec: index * asset.durationSec }));
      }
    }
  });
}

async function openRingtone({ t, tapControl, waitForText }: StateContext) {
  await tapControl(t('library:actionsFor', { title: SAMPLE_TITLE }));
  await tapControl(t('library:makeRingtone'));
  await waitForText(t('ringtone:limit'));
}

async function renderRingtone(context: StateContext, buttonLabel: string, resultText: string) {
  await openRingtone(context);
  await context.tapControl(buttonLabel);
  await context.waitForText(resultText);
}

const ringtoneStates: ScreenState[] = [
  {
    name: 'ringtone-range',
    isMainScreen: true,
    async reachState(context) {
      await openRingtone(context);
      const box = (await context.page.getByTestId('ringtone range').boundingBox())!;
      const getPoint = (fraction: number) => ({ x: box.x + box.width * fraction, y: box.y + 70 });
      await context.touch.drag(getPoint(0.3), getPoint(0.6));
    },
  },
  {
    name: 'ringtone-permission',
    reachState: context =>
      renderRingtone(
        context,
        context.t('ringtone:setRingtone'),
        context.t('ringtone:permissionTitle'),
      ),
  },
  {
    name: 'ringtone-manual-steps',
    configurePage({ device, ringtones }) {
      Object.assign(device, { system: 'ios', systemVersion: 26 });
      ringtones.isSupported = false;
    },
    reachState: context =>
      renderRingtone(
        context,
        context.t('ringtone:createRingtone'),
        context.t('ringtone:manualTitle'),
      ),
  },
  {
    name: 'ringtone-done',
    configurePage({ ringtones }) {
      ringtones.isPermissionGranted = true;
    },
    reachState: context =>
      renderRingtone(context, context.t('ringtone:setRingtone'), context.t('ringtone:doneTitle')),
  },
];

export const states = ringtoneStates.map(state => ({ seedData: seedLongSong, ...state }));
