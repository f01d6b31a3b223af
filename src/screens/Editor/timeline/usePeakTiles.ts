import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../../contexts/AppContext';
import { useCommittedProject, useOpenProject } from '../../../contexts/ProjectContext';
import { getDefaultFilters } from '../../../model/project';
import { getAsset } from '../../../model/projectQueries';
import { createAssetInput } from '../../../services/engine/createMix';
import { PeakTileLoader, type TileUpdate } from './PeakTileLoader';
import {
  getPeakSec,
  getTileWindow,
  listWindowTiles,
  TILE_PEAK_COUNT,
  type PeakTiles,
  type TileAddress,
  type TileWindow,
} from './peakTiles';
import { createScene } from './scene';
import type { TimelineValues } from './timelineValues';

function storeTile(tiles: SharedValue<PeakTiles>, { key, peaks, evictedKeys }: TileUpdate): void {
  tiles.modify(currentTiles => {
    'worklet';
    Object.assign(currentTiles, { [key]: peaks });
    for (const evictedKey of evictedKeys) delete currentTiles[evictedKey];
    return currentTiles;
  });
}

/** Returns the loaded peak tiles, and keeps loading those around the viewport. */
export function usePeakTiles({ viewport }: TimelineValues): SharedValue<PeakTiles> {
  const { engine, files } = useServices();
  const { session } = useOpenProject();
  const tiles = useSharedValue<PeakTiles>({});
  const latestWindow = useRef<TileWindow>(undefined);

  const assets = useCommittedProject(project => project.assets);
  useEffect(() => {
    for (const { id, overviewPeaks } of Object.values(assets)) {
      storeTile(tiles, { key: id, peaks: overviewPeaks, evictedKeys: [] });
    }
  }, [assets, tiles]);

  const loader = useMemo(() => {
    async function loadPeaks({ assetId, level, index }: TileAddress) {
      const project = session.getProject();
      const asset = getAsset(project, assetId);
      // The filters barely change a waveform, so all clips of an asset share its tiles.
      const filters = getDefaultFilters(asset);
      const input = createAssetInput(asset, project.sampleRate, filters, files.documentDirectory);
      const tileSec = getPeakSec(level) * TILE_PEAK_COUNT;
      const range = { startSec: index * tileSec, endSec: (index + 1) * tileSec };
      return Array.from(new Float32Array(await engine.getPeaks(input, range, TILE_PEAK_COUNT)));
    }
    return new PeakTileLoader(loadPeaks, update => storeTile(tiles, update));
  }, [engine, files, session, tiles]);

  const loadWindow = useCallback(
    (window: TileWindow) => {
      latestWindow.current = window;
      loader.requestTiles(listWindowTiles(createScene(session.getProject()), window));
    },
    [loader, session],
  );

  useEffect(() => {
    const unsubscribe = session.store.subscribe(({ project }, previous) => {
      const window = latestWindow.current;
      if (window && project.tracks !== previous.project.tracks) loadWindow(window);
    });
    return () => {
      unsubscribe();
      loader.requestTiles([]);
    };
  }, [loadWindow, loader, session]);

  useAnimatedReaction(
    () => (viewport.get().width > 0 ? getTileWindow(viewport.get()) : null),
    (window, previous) => {
      if (window && JSON.stringify(window) !== JSON.stringify(previous)) {
        scheduleOnRN(loadWindow, window);
      }
    },
  );
  return tiles;
}
