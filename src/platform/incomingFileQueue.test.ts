import { createIncomingFileQueue } from './incomingFileQueue';

const SHARED_FILE = { uri: 'content://media/7', name: 'Song.mp3' };
const RECEIVED_FILE = { path: '/cache/incoming/a', name: 'Song.mp3', source: 'share' } as const;

const createQueue = () => createIncomingFileQueue(async () => RECEIVED_FILE);

test('a file that launched the app waits for the first listener', async () => {
  const queue = createQueue();
  const listener = jest.fn();

  await queue.addFile(SHARED_FILE, 'share');
  queue.addListener(listener);

  expect(listener.mock.calls).toEqual([[RECEIVED_FILE]]);
});

test('a delivered file is not delivered again to a later listener', async () => {
  const queue = createQueue();
  const laterListener = jest.fn();
  const unsubscribe = queue.addListener(jest.fn());
  await queue.addFile(SHARED_FILE, 'share');

  unsubscribe();
  queue.addListener(laterListener);

  expect(laterListener).not.toHaveBeenCalled();
});

test('a file that cannot be copied arrives with an empty path', async () => {
  const queue = createIncomingFileQueue(() => Promise.reject(new Error('Permission denied')));
  const listener = jest.fn();
  queue.addListener(listener);

  await queue.addFile(SHARED_FILE, 'open-in');

  expect(listener.mock.calls).toEqual([[{ path: '', name: 'Song.mp3', source: 'open-in' }]]);
});
