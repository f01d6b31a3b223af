import { AutoSaver } from './AutoSaver';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('continuous changes are written within 2 s of the first', async () => {
  const writeChanges = jest.fn(async () => {});
  const saver = new AutoSaver(writeChanges);

  for (let step = 0; step < 20; step++) {
    saver.scheduleSave();
    await jest.advanceTimersByTimeAsync(100);
  }

  expect(writeChanges).toHaveBeenCalledTimes(1);
});

test('a failed write is reported and retried until it succeeds', async () => {
  const saver = new AutoSaver(jest.fn().mockRejectedValueOnce(new Error('disk full')));
  saver.scheduleSave();

  expect(await saver.saveNow()).toBe(false);
  expect(saver.store.getState().status).toBe('failed');
  await jest.advanceTimersByTimeAsync(2000);
  expect(saver.store.getState().status).toBe('saved');
});

test('a change during a write is written afterwards', async () => {
  const writeChanges = jest.fn(() => new Promise<void>(resolve => setTimeout(resolve, 100)));
  const saver = new AutoSaver(writeChanges);
  saver.scheduleSave();
  saver.saveNow();
  await jest.advanceTimersByTimeAsync(50);

  saver.scheduleSave();
  await jest.advanceTimersByTimeAsync(2000);

  expect(writeChanges).toHaveBeenCalledTimes(2);
});
