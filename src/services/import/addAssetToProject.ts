import type { AudioAsset } from '../../model/asset';
import { normalizeName } from '../../model/names';
import { createClip } from '../../model/project';
import { getTrack, hasAssets, hasDefaultTitle } from '../../model/projectQueries';
import { appendTrack, canAddTracks } from '../../reducers/appendTrack';
import { insertClip } from '../../reducers/clips';
import { AppError } from '../AppError';
import type { ProjectSession } from '../project/ProjectSession';

/** An existing track, and the time from which a free position on it is sought. */
export interface TrackPosition {
  trackId: string;
  startSec: number;
}

/** Returns the asset's file name without its extension. */
export function getAssetTitle({ originalName }: AudioAsset): string {
  return normalizeName(originalName.replace(/\.[a-z0-9]{1,5}$/i, '')) || originalName;
}

/**
 * Adds `asset` at `position`, or else on a new track at time 0, where the stems of a song line up.
 * Saves the project at once.
 */
export async function addAssetToProject(
  session: ProjectSession,
  asset: AudioAsset,
  position?: TrackPosition,
): Promise<void> {
  const project = session.getProject();
  const title = getAssetTitle(asset);
  if (!position && !canAddTracks(project)) {
    throw new AppError('too-many-tracks', 'The project has no room for another track');
  }
  if (hasDefaultTitle(project) && !hasAssets(project)) session.setMetadata({ title });
  const clip = createClip(asset, { startSec: position?.startSec ?? 0 });
  session.addAudio('clip.import', [asset], draft => {
    if (position) insertClip(getTrack(draft, position.trackId), clip);
    else appendTrack(draft, { name: title, clips: [clip] });
  });
  await session.autoSaver.saveNow();
}
