import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { seedDemoProject } from '../../../dev/driver/sampleData';
import type { NodeServices } from '../../../dev/host/createNodeServices';
import { startFeedbackServer } from '../../../test/support/feedbackServer';
import { launchApp, pressControl } from '../../../test/support/launchApp';
import { getDiagnosticLog } from '../../services/diagnosticLog';
import { measureStorageUsage } from '../../services/storage/storageUsage';
import { lightTheme } from '../../theme/themes';

async function openSettings(configureServices?: (services: NodeServices) => void) {
  const app = await launchApp({ configureServices });
  await pressControl('Settings');
  return app;
}

async function enterText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

describe('Remove ads', () => {
  test.each([
    ['refused', /declined the purchase/],
    ['pending', /waiting for payment or approval/],
  ] as const)('a %s purchase is explained', async (status, expectedText) => {
    await openSettings(({ billing }) => (billing.purchaseStatus = status));

    await pressControl('Subscribe yearly');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('a slow purchase cannot be started twice', async () => {
    await openSettings(({ billing }) => (billing.purchasePlan = () => new Promise(() => {})));

    fireEvent.press(await screen.findByRole('button', { name: 'Subscribe yearly' }));

    expect(await screen.findByRole('button', { name: 'Waiting for the store…' })).toBeDisabled();
  });

  test('Retry loads the prices once the store is reachable', async () => {
    const { services } = await openSettings(({ billing }) => (billing.isReachable = false));
    await screen.findByText(/store can't be reached/);
    services.billing.isReachable = true;

    await pressControl('Retry');

    expect(await screen.findByText('$11.99')).toBeOnTheScreen();
  });

  test('Restore says when there is nothing to restore', async () => {
    await openSettings();

    await pressControl('Restore purchase');

    expect(await screen.findByText(/No subscription was found/)).toBeOnTheScreen();
  });

  test.each(['slow', 'failed'] as const)('a %s banner stays collapsed', async behavior => {
    const previousLog = getDiagnosticLog();
    await launchApp({
      configureServices: ({ ads }) => Object.assign(ads, { behavior, isReady: () => true }),
    });

    await waitFor(() => expect(getDiagnosticLog().slice(previousLog.length)).toMatch('showBanner'));

    expect(await screen.findByRole('button', { name: 'New Project' })).toBeEnabled();
    expect(screen.queryByText('Edit without ads')).not.toBeOnTheScreen();
  });
});

describe('App', () => {
  test('the theme and the language outlast a relaunch', async () => {
    const { dataDirectory, services, forceQuit } = await openSettings();
    await pressControl('Light', 'radio');
    await pressControl(/Language/);
    await pressControl(/Deutsch/, 'radio');
    await waitFor(async () =>
      expect(await services.keyValueStore.getItem('settings')).toMatch('"de"'),
    );

    forceQuit();
    await launchApp({ dataDirectory });

    expect(await screen.findByText('Noch keine Projekte')).toHaveStyle({
      color: lightTheme.colors.textPrimary,
    });
  });

  test('clearing the cache keeps the audio', async () => {
    const { services } = await launchApp({ seedData: seedDemoProject });
    const { audio } = await measureStorageUsage(services);
    await pressControl('Settings');
    await pressControl(/Storage/);

    await pressControl('Clear cache');

    await screen.findByText('The cache is empty');
    expect(await measureStorageUsage(services)).toMatchObject({ audio, cache: 0 });
  });

  test('the tutorial ends back in Settings', async () => {
    await openSettings();
    await pressControl(/Tutorial/);

    for (let index = 0; index < 4; index++) await pressControl('Next');
    await screen.findByText('Mix and share');
    await pressControl('Done');

    expect(await screen.findByText('Remove ads')).toBeOnTheScreen();
  });

  test('a licence can be read in full', async () => {
    await openSettings();
    await pressControl(/About and licences/);

    await pressControl(/^FFmpeg/);

    expect(await screen.findByText('END OF TERMS AND CONDITIONS')).toBeOnTheScreen();
  });
});

describe('Feedback', () => {
  async function writeFeedback(url?: string) {
    const app = await openSettings();
    await pressControl(/Send feedback/);
    await enterText('Your message', 'More reverb, please');
    if (url) {
      await pressControl(/Send to/);
      await enterText('Feedback address', url);
      await pressControl('Save');
    }
    return app;
  }

  test('the message is posted with the log when that is switched on', async () => {
    const endpoint = await startFeedbackServer();
    await writeFeedback(endpoint.url);

    await pressControl('Attach log', 'switch');
    await pressControl('Send');

    await screen.findByText('Sent. Thank you!');
    expect(endpoint.messages).toMatchObject([
      { text: 'More reverb, please', log: expect.stringMatching(/^Pitchloom /) },
    ]);
  });

  test('an unreachable endpoint shows "Will send later", and Send now delivers', async () => {
    const endpoint = await startFeedbackServer();
    endpoint.behavior = 'unreachable';
    await writeFeedback(endpoint.url);
    await pressControl('Send');
    await screen.findByText('Will send later');
    endpoint.behavior = 'accepting';

    await pressControl('Send now');

    await screen.findByText('Sent. Thank you!');
    expect(endpoint.messages).toMatchObject([{ text: 'More reverb, please', log: null }]);
  });

  test('an address that is not a secure URL is refused beside its field', async () => {
    await writeFeedback('not a URL');

    expect(await screen.findByText(/starts with https/)).toBeOnTheScreen();
  });

  test('dismissing the share sheet keeps the text', async () => {
    const { services } = await writeFeedback();
    services.sharing.shareText = jest.fn(async () => false);

    await pressControl('Send');

    expect(services.sharing.shareText).toHaveBeenCalledWith('More reverb, please');
    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('More reverb, please');
  });

  test('going back with unsent text asks first', async () => {
    await writeFeedback();

    await pressControl('Back');
    await screen.findByText('Discard your message?');
    await pressControl('Cancel');

    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('More reverb, please');
  });
});
