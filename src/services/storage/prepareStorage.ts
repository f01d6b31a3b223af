import type { Services } from '../interfaces/Services';
import { deleteOrphanedAssetFiles } from './assetFiles';
import { getDirectories } from './directories';
import { markInterruptedJobs } from './jobRecords';
import { prepareDatabase } from './migrations';

/** Runs once at launch, before anything else reads or writes storage. */
export async function prepareStorage(services: Pick<Services, 'database' | 'engine' | 'files'>) {
  const { database, engine, files } = services;
  const directories = getDirectories(files);
  await prepareDatabase(database);
  await markInterruptedJobs(database);
  await files.deletePath(directories.temporary);
  await files.createDirectory(directories.temporary);
  await files.createDirectory(directories.assets);
  engine.setDirectories(directories.pcmCache, directories.analyses);
  await deleteOrphanedAssetFiles(services);
}
