import { screen, waitFor } from '@testing-library/react-native';
import { FakeBilling } from '../fakes/FakeBilling';
import { launchApp, pressControl } from '../support/launchApp';

const BANNER_TEXT = 'Edit without ads';

/** Each call is a new installation, with empty storage. */
function installApp(billing: FakeBilling) {
  return launchApp({
    engineKind: 'fake',
    configureServices: services => (services.billing = billing),
  });
}

async function expectLibraryWithoutBanner() {
  await screen.findByText("You're ad-free");
  await pressControl('Back');
  await screen.findByText('No projects yet');
  await waitFor(() => expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen());
}

test('check 12: buying Remove ads removes the banner, and Restore does so after a reinstall', async () => {
  const billing = new FakeBilling();
  const { forceQuit } = await installApp(billing);

  await pressControl(new RegExp(BANNER_TEXT));
  await pressControl('Monthly, $1.99', 'radio');
  await pressControl('Subscribe monthly');
  await expectLibraryWithoutBanner();
  expect(billing.ownedPlan).toBe('monthly');

  forceQuit();
  billing.isSynced = false;
  await installApp(billing);
  expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();

  await pressControl('Settings');
  await pressControl('Restore purchase');
  await expectLibraryWithoutBanner();
});
