import type { Locator } from 'playwright-core';
import type { LaunchOptions, PreviewApp } from '../../dev/driver/PreviewDriver';
import { SAMPLE_TITLE } from '../../dev/driver/sampleData';
import type { FlatNamespace, TFunction } from 'i18next';

export interface StateContext extends PreviewApp {
  /** Translates into the language of this run, with keys such as `library:newProject`. */
  t: TFunction<['common', ...FlatNamespace[]]>;
  /** Taps the visible control with this accessible name. */
  tapControl(name: string | RegExp, role?: 'button' | 'radio' | 'switch'): Promise<void>;
  /** Waits until this text is visible. */
  waitForText(text: string | RegExp): Promise<void>;
}

export interface ScreenState extends LaunchOptions {
  /** The file name, such as `library-empty`. */
  name: string;
  /** Main screens are also captured small, on a tablet, in German and with large text. */
  isMainScreen?: boolean;
  /** Drives the app from the Library to the state. */
  reachState(context: StateContext): Promise<unknown>;
}

export async function getCenter(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export async function openSampleProject({ tapControl }: StateContext): Promise<void> {
  await tapControl(new RegExp(`^${SAMPLE_TITLE}`));
}

/** A service call that never settles, for a state that shows work in progress. */
export function waitForever(): Promise<never> {
  return new Promise(() => {});
}
