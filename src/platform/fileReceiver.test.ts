import { createFileReceiver } from './fileReceiver';

/** `paths` stands for the files on disk. */
function createReceiver(paths: Set<string>, copyError?: Error) {
  const files = {
    cacheDirectory: '/cache',
    createDirectory: async () => {},
    async moveFile(sourcePath: string, destinationPath: string) {
      if (!paths.delete(sourcePath)) {
        throw new Error(`${sourcePath} does not exist`);
      }
      paths.add(destinationPath);
    },
    async deletePath(prefix: string) {
      [...paths].filter(path => path.startsWith(prefix)).forEach(path => paths.delete(path));
    },
  };
  return createFileReceiver(files, async (_uri, destinationPath) => {
    paths.add(destinationPath);
    if (copyError) {
      throw copyError;
    }
  });
}

const CONTENT_FILE = { uri: 'content://media/7', name: 'Song.mp3' };

test("a picker's own copy is moved, so none stays behind", async () => {
  const paths = new Set(['/inbox/My song.mp3']);

  const file = await createReceiver(paths)(
    { uri: 'file:///inbox/My%20song.mp3', name: 'My song.mp3' },
    'file',
  );

  expect([...paths]).toEqual([file.path]);
});

test("the sender's file name never becomes part of the path", async () => {
  const name = '../../Song.mp3';

  const file = await createReceiver(new Set())({ ...CONTENT_FILE, name }, 'share');

  expect(file).toEqual({
    path: expect.stringMatching(/^\/cache\/incoming\/\w+$/),
    name,
    source: 'share',
  });
});

test('a failed copy leaves no partial file', async () => {
  const paths = new Set<string>();
  const receiveFile = createReceiver(paths, new Error('No space left'));

  await expect(receiveFile(CONTENT_FILE, 'share')).rejects.toThrow('No space left');

  expect(paths.size).toBe(0);
});

test('files from an earlier launch are deleted before the first one arrives', async () => {
  const paths = new Set(['/cache/incoming/abandoned']);

  const file = await createReceiver(paths)(CONTENT_FILE, 'share');

  expect([...paths]).toEqual([file.path]);
});
