import { createNodeDatabase } from '../../../dev/host/createNodeDatabase';
import { prepareDatabase } from './migrations';

test('a database from a later release is refused and left unchanged', async () => {
  const database = createNodeDatabase(':memory:');
  await database.executeQuery('PRAGMA user_version = 1000');

  await expect(prepareDatabase(database)).rejects.toThrow('format 1000 is newer');
  expect(await database.executeQuery('SELECT name FROM sqlite_schema')).toEqual([]);
});
