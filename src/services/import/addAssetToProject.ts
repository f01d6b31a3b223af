import type { AudioAsset } from '../../model/asset';
import { normalizeName } from '../../model/names';
import { createClip } from '../../model/project';
import { appendTrack } from '../../reducers/appendTrack';
import type { ProjectSession } from '../project/ProjectSession';

/** Returns the asset's file name without its extension. */
export function getAssetTitle({ originalName }: AudioAsset): string {
  return normalizeName(originalName.replace(/\.[a-z0-9]{1,5}$/i, '')) || originalName;
}

/** Adds `asset` on a new track, or on `trackId` if given, and saves the project at once. */
export async function addAssetToProject(
  session: ProjectSession,
  asset: AudioAsset,
  { trackId, startSec = 0 }: { trackId?: string; startSec?: number } = {},
): Promise<void> {
  const clip = createClip(asset, { startSec });
  session.addAudio('clip.import', [asset], draft => {
    const track = draft.tracks.find(candidate => candidate.id === trackId);
    if (track) track.clips.push(clip);
    else appendTrack(draft, { name: getAssetTitle(asset), clips: [clip] });
  });
  await session.autoSaver.saveNow();
}
