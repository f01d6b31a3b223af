import { seedDemoProject } from '../../../dev/driver/sampleData';
import { openSampleProject, type ScreenState, type StateContext } from '../ScreenState';

export async function openEditor(context: StateContext): Promise<void> {
  await openSampleProject(context);
  await context.page.getByRole('button', { name: context.t('editor:projectSettings') }).waitFor();
}

/** Selects the first clip of the track with this name. */
export async function selectClip({ page }: StateContext, trackName = 'Lead vocal'): Promise<void> {
  await page
    .getByRole('button', { name: new RegExp(`^${trackName}, `) })
    .first()
    .tap();
}

export const states: ScreenState[] = [
  { name: 'editor-splice', isMainScreen: true, seedData: seedDemoProject, reachState: openEditor },
];
