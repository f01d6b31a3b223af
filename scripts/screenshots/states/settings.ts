import { seedDemoProject } from '../../../dev/driver/sampleData';
import type { ScreenState, StateContext } from '../ScreenState';
import { seedLibrary } from './library';

const TUTORIAL_PAGE_COUNT = 5;

async function openSettings({ t, tapControl }: StateContext) {
  await tapControl(t('library:settings'));
}

async function openRow(context: StateContext, title: string) {
  await openSettings(context);
  await context.tapControl(new RegExp(`^${title}`));
}

async function subscribeYearly(context: StateContext) {
  await openSettings(context);
  await context.tapControl(context.t('settings:ads.plans.yearly.subscribe'));
}

async function writeFeedback(context: StateContext) {
  await openRow(context, context.t('settings:feedback.title'));
  await context.page
    .getByLabel(context.t('settings:feedback.message'))
    .fill('The harmony voices sound great. Could a project keep a harmony preset for next time?');
}

const tutorialStates = Array.from({ length: TUTORIAL_PAGE_COUNT }, (_, pageIndex): ScreenState => ({
  name: `settings-tutorial-${pageIndex + 1}`,
  isMainScreen: pageIndex === 1,
  async reachState(context) {
    await openRow(context, context.t('settings:tutorial.title'));
    for (let index = 0; index < pageIndex; index++) {
      await context.tapControl(context.t('settings:tutorial.next'));
    }
  },
}));

export const states: ScreenState[] = [
  {
    name: 'library-ad-free',
    seedData: seedLibrary,
    configurePage: ({ billing }) => (billing.ownedPlan = 'yearly'),
    reachState: ({ t, waitForText }) => waitForText(t('library:newProject')),
  },
  {
    name: 'settings-plans-loading',
    configurePage: ({ billing }) => (billing.delayMs = 60000),
    reachState: openSettings,
  },
  {
    name: 'settings-plans',
    isMainScreen: true,
    seedData: seedDemoProject,
    reachState: openSettings,
  },
  {
    name: 'settings-renewal-terms',
    reachState: context => openRow(context, context.t('settings:ads.renews')),
  },
  {
    name: 'settings-purchasing',
    configurePage: ({ billing }) => (billing.purchasePlan = () => new Promise(() => {})),
    reachState: subscribeYearly,
  },
  {
    name: 'settings-purchase-pending',
    configurePage: ({ billing }) => (billing.purchaseStatus = 'pending'),
    reachState: subscribeYearly,
  },
  {
    name: 'settings-ad-free',
    configurePage: ({ billing }) => (billing.ownedPlan = 'yearly'),
    reachState: openSettings,
  },
  {
    name: 'settings-store-unreachable',
    configurePage: ({ billing }) => (billing.isReachable = false),
    reachState: openSettings,
  },
  {
    name: 'settings-language',
    reachState: context => openRow(context, context.t('settings:language')),
  },
  {
    name: 'settings-storage',
    isMainScreen: true,
    seedData: seedLibrary,
    reachState: context => openRow(context, context.t('settings:storage.title')),
  },
  { name: 'settings-feedback', isMainScreen: true, reachState: writeFeedback },
  {
    name: 'settings-feedback-queued',
    settings: { feedbackUrl: 'https://feedback.example' },
    configurePage: () => {
      const fetchResource = window.fetch;
      window.fetch = (resource, options) =>
        options?.method === 'POST'
          ? Promise.reject(new Error('Offline'))
          : fetchResource(resource, options);
    },
    async reachState(context) {
      await writeFeedback(context);
      await context.tapControl(context.t('settings:feedback.send'));
      await context.waitForText(context.t('settings:feedback.queued'));
    },
  },
  {
    name: 'settings-feedback-address',
    async reachState(context) {
      await writeFeedback(context);
      await context.tapControl(new RegExp(`^${context.t('settings:feedback.destination')}`));
    },
  },
  ...tutorialStates,
  {
    name: 'settings-licences',
    reachState: context => openRow(context, context.t('settings:about.title')),
  },
  {
    name: 'settings-licence-text',
    async reachState(context) {
      await openRow(context, context.t('settings:about.title'));
      await context.tapControl(/^FFmpeg/);
    },
  },
];
