import type { TimeRange } from '@pitchloom/audio-engine';
import type { ColorName } from '../../../theme/themes';
import { FIGURE_KINDS, type Figure, type FigureKind } from './figures';
import type { Polyline, Vertex } from './noteShapes';
import type { SceneWindow } from './sceneWindow';

/** The figures of one look in one stretch of time. A frame draws or skips a layer as a whole. */
export interface Layer extends TimeRange {
  kind: FigureKind;
  color: ColorName;
  isSelected: boolean;
  polylines: Polyline[];
}

const LAYERS_PER_TILE = 2;

function getDrawingOrder({ kind, isSelected }: Layer): number {
  return 2 * FIGURE_KINDS.indexOf(kind) + (isSelected ? 1 : 0);
}

function isFigureSelected({ noteId }: Figure, selectedNoteIds: ReadonlySet<string>): boolean {
  return noteId !== undefined && selectedNoteIds.has(noteId);
}

/** Returns the layers in drawing order. Their number does not grow with the number of notes. */
export function groupFigures(
  figures: readonly Figure[],
  selectedNoteIds: ReadonlySet<string>,
  sceneWindow: SceneWindow,
): Layer[] {
  const layersByKey = new Map<string, Layer>();
  for (const figure of figures) {
    const { kind, color } = figure;
    const isSelected = isFigureSelected(figure, selectedNoteIds);
    for (const polyline of figure.polylines) {
      const [[firstSec]] = polyline;
      const timeIndex = Math.floor((firstSec * LAYERS_PER_TILE) / sceneWindow.tileSec);
      const key = [kind, color, isSelected, timeIndex].join();
      let layer = layersByKey.get(key);
      if (!layer) {
        layer = { kind, color, isSelected, polylines: [], startSec: firstSec, endSec: firstSec };
        layersByKey.set(key, layer);
      }
      layer.polylines.push(polyline);
      layer.startSec = Math.min(layer.startSec, firstSec);
      layer.endSec = polyline.reduce((endSec, vertex) => Math.max(endSec, vertex[0]), layer.endSec);
    }
  }
  return [...layersByKey.values()].sort(
    (left, right) => getDrawingOrder(left) - getDrawingOrder(right),
  );
}

/** Returns the vertices that a selected curve shares with an unselected one, which a drag pulls apart. */
export function findCurveJoints(
  figures: readonly Figure[],
  selectedNoteIds: ReadonlySet<string>,
): Vertex[] {
  const curves = figures.filter(({ kind, polylines }) => kind === 'curve' && polylines.length > 0);
  return curves.slice(1).flatMap((curve, index) => {
    const previous = curves[index];
    const lastRun = previous.polylines[previous.polylines.length - 1];
    const [[firstVertex]] = curve.polylines;
    const isShared = lastRun[lastRun.length - 1][0] === firstVertex[0];
    const isBoundary =
      isFigureSelected(previous, selectedNoteIds) !== isFigureSelected(curve, selectedNoteIds);
    return isShared && isBoundary ? [firstVertex] : [];
  });
}
