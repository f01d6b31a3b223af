import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type { Browser, Page } from 'playwright-core';
import { build, preview, type PreviewServer } from 'vite';
import type { Settings } from '../../src/model/settings';
import { createAppRuntime, startAppRuntime, type AppRuntime } from '../../src/services/AppRuntime';
import { createHost, type Host, type HostOptions } from '../host/createHost';
import { createNodeServices } from '../host/createNodeServices';
import { serveHost } from '../host/serveHost';
import type { PreviewServices } from '../preview/createPreviewServices';
import { createViteConfig } from '../preview/viteConfig';
import { launchChromium } from './launchChromium';
import { Touch } from './Touch';

export const VIEWPORTS = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  small: { width: 320, height: 568, insets: { top: 20 } },
  landscape: { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
};

export interface LaunchOptions {
  viewport?: keyof typeof VIEWPORTS;
  engineKind?: HostOptions['engineKind'];
  settings?: Partial<Settings>;
  /** Stores projects before the launch. */
  seedData?: (runtime: AppRuntime) => Promise<unknown>;
  /** Changes the Node side's services before each launch. */
  configureHost?: (host: Host) => void;
  /** Runs in the page before the app starts, so it cannot use variables of its closure. */
  configurePage?: (services: PreviewServices) => void;
}

export interface PreviewApp {
  page: Page;
  touch: Touch;
  /** Uncaught errors of the page. */
  pageErrors: Error[];
  /** The host of the current page load. */
  getHost(): Host;
}

const ACTION_TIMEOUT_MS = 20000;

/** Builds the preview once and launches it in Chromium, as a touch device, with empty storage. */
export class PreviewDriver {
  private startHost!: () => Host;
  private readonly closeHost: () => void;

  private constructor(
    private readonly directory: string,
    private readonly server: PreviewServer,
    readonly browser: Browser,
  ) {
    this.closeHost = serveHost(server.httpServer, () => this.startHost());
  }

  static async start(): Promise<PreviewDriver> {
    const directory = mkdtempSync(path.join(os.tmpdir(), 'pitchloom-preview-'));
    const config = createViteConfig('production');
    config.build = { ...config.build, outDir: path.join(directory, 'site') };
    await build(config);
    return new PreviewDriver(directory, await preview(config), await launchChromium());
  }

  /** Closes the previous app. */
  async launchApp(options: LaunchOptions = {}): Promise<PreviewApp> {
    await Promise.all(this.browser.contexts().map(context => context.close()));
    this.closeHost();
    const dataDirectory = mkdtempSync(path.join(this.directory, 'data-'));
    const hostOptions = { dataDirectory, engineKind: options.engineKind };
    await prepareData(hostOptions, options);
    let host: Host;
    this.startHost = () => {
      host = createHost(hostOptions);
      options.configureHost?.(host);
      return host;
    };

    const { insets, ...viewport } = VIEWPORTS[options.viewport ?? 'phone'];
    const page = await this.browser.newPage({
      viewport,
      deviceScaleFactor: Number(process.env.PREVIEW_SCALE ?? 1),
      hasTouch: true,
      isMobile: true,
    });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    // tsx wraps the functions that are sent to the page in calls to __name.
    await page.addInitScript('window.__name = value => value');
    // The source text of a method is not an expression until its name is replaced.
    const configureSource = String(options.configurePage).replace(/^configurePage\(/, 'function (');
    await page.addInitScript(`window.configurePreview = ${configureSource}`);
    await page.goto(this.server.resolvedUrls!.local[0]);
    await page.waitForFunction('window.previewServices');
    return { page, touch: new Touch(session), pageErrors, getHost: () => host };
  }

  async close(): Promise<void> {
    await this.browser.close();
    this.closeHost();
    await this.server.close();
    rmSync(this.directory, { recursive: true });
  }
}

async function prepareData(hostOptions: HostOptions, { settings = {}, seedData }: LaunchOptions) {
  const { services, close } = createNodeServices(hostOptions);
  const runtime = createAppRuntime(services);
  await startAppRuntime(runtime);
  await runtime.settings.updateSettings({ hasSeenNoteHint: true, ...settings });
  await seedData?.(runtime);
  await runtime.workspace.closeProject();
  close();
}
