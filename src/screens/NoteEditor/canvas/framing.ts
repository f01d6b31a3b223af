import type { TimeRange } from '@pitchloom/audio-engine';
import type { Clip } from '../../../model/project';
import { getClipEndSec } from '../../../model/projectQueries';
import { getBoundingRegion, listInRange, type Box } from './noteBoxes';
import {
  areRowsVisible,
  fitRange,
  fitRows,
  getVisibleRange,
  getVisibleSec,
  revealRange,
  revealRows,
  zoomViewport,
  type Region,
  type Viewport,
} from './viewport';

/** The furthest that an edit or a harmony voice moves a note, with room for its blob. */
const SCROLL_MARGIN_ROWS = 26;
/** After a page turn, this fraction of the view lies before the playhead. */
const PAGE_LEAD_RATIO = 0.08;

export function getScrollBounds(clip: Clip, boxes: readonly Box[]): Region {
  const { lowPitch, highPitch } = getBoundingRegion(boxes);
  return {
    startSec: clip.startSec,
    endSec: getClipEndSec(clip),
    lowPitch: Math.max(lowPitch - SCROLL_MARGIN_ROWS, 0),
    highPitch: highPitch + SCROLL_MARGIN_ROWS,
  };
}

/** Calls `frameRows` with the region of the boxes in the visible time, if there are any. */
function frameVisibleBoxes(
  viewport: Viewport,
  boxes: readonly Box[],
  frameRows: (viewport: Viewport, region: Region) => Viewport,
): Viewport {
  const visibleBoxes = listInRange(boxes, getVisibleRange(viewport));
  return visibleBoxes.length > 0 ? frameRows(viewport, getBoundingRegion(visibleBoxes)) : viewport;
}

export function fitVisibleRows(viewport: Viewport, boxes: readonly Box[]): Viewport {
  return frameVisibleBoxes(viewport, boxes, fitRows);
}

export function revealVisibleRows(viewport: Viewport, boxes: readonly Box[]): Viewport {
  return frameVisibleBoxes(viewport, boxes, revealRows);
}

/** Scrolls and zooms out only as far as the boxes in the visible time need. */
export function widenVisibleRows(viewport: Viewport, boxes: readonly Box[]): Viewport {
  return frameVisibleBoxes(viewport, boxes, (view, region) =>
    areRowsVisible(view, region) ? view : fitRows(view, region, view.rowHeight),
  );
}

export function fitPhrase(viewport: Viewport, phrase: TimeRange, boxes: readonly Box[]): Viewport {
  return fitVisibleRows(fitRange(viewport, phrase), boxes);
}

/** Scrolls to `box` unless it is visible, and shows as many of its neighbours as the zoom allows. */
export function revealBox(viewport: Viewport, box: Box, boxes: readonly Box[]): Viewport {
  const scrolled = revealRange(viewport, box);
  const framed = scrolled === viewport ? viewport : revealVisibleRows(scrolled, boxes);
  return revealRows(framed, getBoundingRegion([box]));
}

/** Returns the view that starts just before `timeSec`. */
export function turnPage(viewport: Viewport, timeSec: number, boxes: readonly Box[]): Viewport {
  const startSec = timeSec - PAGE_LEAD_RATIO * getVisibleSec(viewport);
  return revealVisibleRows({ ...viewport, startSec }, boxes);
}

export function zoomAroundCentre(viewport: Viewport, scale: number): Viewport {
  const centre = { x: viewport.width / 2, y: viewport.height / 2 };
  return zoomViewport(viewport, { x: scale, y: scale }, centre, centre);
}
