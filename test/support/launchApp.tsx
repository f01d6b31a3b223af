import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SAMPLE_TITLE } from '../../dev/driver/sampleData';
import type { HostOptions } from '../../dev/host/createHost';
import type { NodeServices } from '../../dev/host/createNodeServices';
import { App } from '../../src/App';
import type { AppRuntime } from '../../src/services/AppRuntime';
import { listProjects } from '../../src/services/storage/projectCatalogue';
import { loadProject } from '../../src/services/storage/projectReader';
import { createLaunch, startRuntime } from './startRuntime';

interface LaunchOptions extends Partial<HostOptions> {
  /** Stores projects or settings before the launch. */
  seedData?: (runtime: AppRuntime) => Promise<unknown>;
  configureServices?: (services: NodeServices) => void;
}

/** Renders the whole app on real SQLite and, by default, the real engine. */
export async function launchApp({ seedData, configureServices, ...options }: LaunchOptions = {}) {
  let { dataDirectory } = options;
  if (seedData) {
    const runtime = await startRuntime(options);
    await seedData(runtime);
    await runtime.workspace.closeProject();
    runtime.endProcess();
    dataDirectory = runtime.dataDirectory;
  }
  const launch = createLaunch({ ...options, dataDirectory });
  const { services } = launch;
  configureServices?.(services);
  const view = render(<App services={services} />);
  await screen.findAllByRole('heading');

  return {
    ...launch,
    /** Backgrounds the app, which saves, and returns the most recently edited stored project. */
    async readSavedProject() {
      await act(async () => services.device.foregroundChanges.emit(false));
      await act(async () => services.device.foregroundChanges.emit(true));
      const [summary] = await listProjects(services.database);
      return (await loadProject(services.database, summary.id)).project;
    },
    forceQuit() {
      launch.endProcess();
      view.unmount();
    },
  };
}

/** Waits for the control and presses it. Of several matches, the last is in the top sheet. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(controls[controls.length - 1]));
}

/** Drags the slider with this label to `value` and releases it. */
export async function moveSlider(label: string, value: number): Promise<void> {
  const slider = await screen.findByTestId(`${label} slider`, { includeHiddenElements: true });
  await act(async () => fireEvent(slider, 'valueChange', value));
  await act(async () => fireEvent(slider, 'slidingComplete', value));
}

export async function openSampleProject(): Promise<void> {
  await pressControl(new RegExp(`^${SAMPLE_TITLE}`));
}
