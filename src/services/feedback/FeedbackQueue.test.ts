import { startFeedbackServer } from '../../../test/support/feedbackServer';
import { startRuntime } from '../../../test/support/startRuntime';
import { waitUntil } from '../../../test/support/waitUntil';
import { getEndpointHost } from '../../model/feedback';
import { AppError } from '../AppError';
import { logFailure } from '../diagnosticLog';
import { createFeedbackLog } from './createFeedbackLog';

const TEXT = `It's "great"; ¿más voces? 🎤\n<b>`;

async function startWithEndpoint() {
  const endpoint = await startFeedbackServer();
  const runtime = await startRuntime({ engineKind: 'fake' });
  await runtime.settings.updateSettings({ feedbackUrl: endpoint.url });
  return { ...runtime, endpoint };
}

test('a message is posted as JSON with its log', async () => {
  const { feedback, endpoint } = await startWithEndpoint();

  expect(await feedback.submitMessage(TEXT, 'The log')).toBe('sent');

  const [id] = endpoint.idempotencyKeys;
  expect(endpoint.messages).toEqual([
    { id, createdAt: expect.any(String), text: TEXT, log: 'The log' },
  ]);
});

test.each(['unreachable', 'failing'] as const)(
  'a message stays queued while the endpoint is %s',
  async behavior => {
    const { feedback, endpoint } = await startWithEndpoint();
    endpoint.behavior = behavior;

    expect(await feedback.submitMessage(TEXT, null)).toBe('queued');
    expect(feedback.store.getState().waitingCount).toBe(1);
  },
);

test('a queued message is sent by the next launch, and by no later one', async () => {
  const { feedback, endpoint, dataDirectory, endProcess } = await startWithEndpoint();
  endpoint.behavior = 'unreachable';
  await feedback.submitMessage(TEXT, null);
  endProcess();
  endpoint.behavior = 'accepting';

  const secondLaunch = await startRuntime({ dataDirectory, engineKind: 'fake' });
  await waitUntil(() => endpoint.messages.length > 0);
  await secondLaunch.feedback.deliverMessages();
  secondLaunch.endProcess();
  const thirdLaunch = await startRuntime({ dataDirectory, engineKind: 'fake' });
  await thirdLaunch.feedback.deliverMessages();

  expect(endpoint.messages).toMatchObject([{ text: TEXT }]);
});

test('overlapping deliveries post each message once, in order', async () => {
  const { services, feedback, endpoint } = await startWithEndpoint();
  endpoint.behavior = 'unreachable';
  await feedback.submitMessage('First', null);
  endpoint.behavior = 'accepting';

  services.device.foregroundChanges.emit(true);
  services.device.foregroundChanges.emit(true);
  await feedback.submitMessage('Second', null);

  expect(endpoint.messages).toMatchObject([{ text: 'First' }, { text: 'Second' }]);
});

test('a message whose response was lost is repeated with the same idempotency key', async () => {
  const { feedback, endpoint } = await startWithEndpoint();
  await feedback.deliverMessages();
  endpoint.behavior = 'response-lost';
  await feedback.submitMessage(TEXT, null);
  endpoint.behavior = 'accepting';

  await feedback.deliverMessages();

  const [firstKey] = endpoint.idempotencyKeys;
  expect(endpoint.idempotencyKeys).toEqual([firstKey, firstKey]);
});

test('without a URL, the message goes to the share sheet', async () => {
  const { services, feedback } = await startRuntime({ engineKind: 'fake' });

  expect(await feedback.submitMessage(TEXT, 'The log')).toBe('shared');
  expect(services.sharing.sharedTexts).toEqual([`${TEXT}\n\nThe log`]);
});

test('the log names a failure without the file name in its message', async () => {
  const { services } = await startRuntime({ engineKind: 'fake' });
  logFailure('importFile', new AppError('unreadable', 'Private song.mp3'));

  const log = createFeedbackLog(services.device);

  expect(log).toContain('importFile failed: unreadable');
  expect(log).not.toContain('Private song');
});

test.each([
  ['https://feedback.example/messages?app=1', 'feedback.example'],
  ['http://127.0.0.1:3000', '127.0.0.1'],
  ['http://feedback.example', null],
  ['http://localhost.feedback.example', null],
  ['https://', null],
  ['feedback.example', null],
])('getEndpointHost(%s) is %s', (url, expectedHost) => {
  expect(getEndpointHost(url)).toBe(expectedHost);
});
