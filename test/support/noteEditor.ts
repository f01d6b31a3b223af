import { act, fireEvent, screen } from '@testing-library/react-native';
import { seedDemoProject } from '../../dev/driver/sampleData';
import type { ProjectRecipe } from '../../src/reducers/history';
import { launchApp, openSampleProject, pressControl } from './launchApp';

/** A tablet's width, at which the first chords of the demo song are all in view. */
const LAYOUT = { x: 0, y: 0, width: 800, height: 480 };

async function reportLayout(element: Parameters<typeof fireEvent>[0]): Promise<void> {
  await act(async () => fireEvent(element, 'layout', { nativeEvent: { layout: LAYOUT } }));
}

/** Opens a track of the demo song in the Note Editor, with its key, tempo and chords detected. */
export async function launchNoteEditor(trackName = 'Lead vocal', recipe: ProjectRecipe = () => {}) {
  const app = await launchApp({
    async seedData(runtime) {
      await runtime.settings.updateSettings({ hasSeenNoteHint: true });
      const { session, contextDetector } = await seedDemoProject(runtime);
      await contextDetector.updateContext();
      session.applyEdit('project.arrange', recipe);
    },
  });
  await openSampleProject();
  await reportLayout(await screen.findByTestId('timeline-lanes'));
  await pressControl(new RegExp(`^${trackName}, `));
  await pressControl('Edit notes');
  await reportLayout(await screen.findByRole('slider', { name: 'Notes' }));
  await screen.findAllByRole('button', { name: /^Chord: / });
  return app;
}
