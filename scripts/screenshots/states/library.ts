import {
  DEMO_PIANO_PATH,
  DEMO_VOCAL_PATH,
  SAMPLE_TITLE,
  seedDemoProject,
  seedProject,
} from '../../../dev/driver/sampleData';
import type { AppRuntime } from '../../../src/services/AppRuntime';
import { getCenter, waitForever, type ScreenState, type StateContext } from '../ScreenState';

const HOUR_MS = 60 * 60 * 1000;

export async function seedLibrary(runtime: AppRuntime) {
  const samples = [
    {
      title: 'Summer karaoke',
      paths: [DEMO_PIANO_PATH, DEMO_VOCAL_PATH],
      ageHours: 310,
      colorIndex: 3,
    },
    { title: 'Piano idea in A minor', paths: [DEMO_PIANO_PATH], ageHours: 140, colorIndex: 2 },
    {
      title: 'Choir audition',
      paths: [DEMO_VOCAL_PATH, DEMO_PIANO_PATH],
      ageHours: 24,
      colorIndex: 4,
    },
  ];
  for (const { title, paths, ageHours, colorIndex } of samples) {
    const { session } = await seedProject(runtime, paths, title);
    session.applyEdit('track.color', draft => (draft.tracks[0].colorIndex = colorIndex));
    session.setMetadata({
      updatedAt: Date.now() - ageHours * HOUR_MS,
      isDraft: paths.length === 1,
    });
  }
  await seedDemoProject(runtime);
}

async function chooseProjectAction({ t, tapControl }: StateContext, action: 'rename' | 'delete') {
  await tapControl(t('library:actionsFor', { title: SAMPLE_TITLE }));
  await tapControl(t(action));
}

export const states: ScreenState[] = [
  {
    name: 'library-loading',
    configureHost({ services: { database } }) {
      const { executeQuery } = database;
      database.executeQuery = (sql, params) =>
        sql.includes('ORDER BY updated_at') ? waitForever() : executeQuery(sql, params);
    },
    reachState: ({ page }) => page.getByRole('progressbar').waitFor(),
  },
  {
    name: 'library-empty',
    isMainScreen: true,
    reachState: ({ t, waitForText }) => waitForText(t('library:emptyTitle')),
  },
  {
    name: 'library-list',
    isMainScreen: true,
    seedData: seedLibrary,
    reachState: ({ waitForText }) => waitForText(SAMPLE_TITLE),
  },
  {
    name: 'library-no-match',
    seedData: seedDemoProject,
    reachState: ({ page, t }) => page.getByLabel(t('library:search')).fill('Bossa nova'),
  },
  {
    name: 'library-swipe-actions',
    seedData: seedLibrary,
    async reachState({ page, touch }) {
      const { y } = await getCenter(page.getByRole('button', { name: /^Choir audition/ }));
      await touch.drag({ x: 320, y }, { x: 60, y });
    },
  },
  {
    name: 'library-rename',
    seedData: seedLibrary,
    reachState: context => chooseProjectAction(context, 'rename'),
  },
  {
    name: 'library-delete',
    seedData: seedLibrary,
    reachState: context => chooseProjectAction(context, 'delete'),
  },
  {
    name: 'library-unreadable',
    async seedData(runtime) {
      await seedLibrary(runtime);
      await runtime.services.database.executeQuery(
        "UPDATE projects SET data = '{' WHERE title = 'Choir audition'",
      );
    },
    async reachState({ t, tapControl, waitForText }) {
      await tapControl(/^Choir audition/);
      await waitForText(t('library:unreadableMessage'));
    },
  },
];
