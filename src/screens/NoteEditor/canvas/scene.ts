import type { TimeRange } from '@pitchloom/audio-engine';
import { PathVerb, Skia, type PathCommand, type SkPath } from '@shopify/react-native-skia';
import type { Theme } from '../../../theme/themes';
import type { Figure, FigureKind } from './figures';
import { findCurveJoints, groupFigures, type Layer } from './layers';
import type { Vertex } from './noteShapes';
import type { SceneWindow } from './sceneWindow';

interface Look {
  /** 0 for an open line. */
  fillOpacity: number;
  strokeOpacity: number;
  strokeWidth: number;
  isDashed: boolean;
}

export interface SceneLayer extends TimeRange, Look {
  /** x is seconds after `Scene.originSec`, which keeps float32 exact in a long clip; y is pitch. */
  path: SkPath;
  color: string;
  isSelected: boolean;
}

/** The notes near the view, built on the JS thread. The UI thread only transforms and draws them. */
export interface Scene {
  originSec: number;
  layers: SceneLayer[];
  curveJoints: Vertex[];
}

export const CURVE_WIDTH = 1.4;

const LINE: Look = { fillOpacity: 0, strokeOpacity: 1, strokeWidth: 1.2, isDashed: false };

function getLook(kind: FigureKind, { isDark }: Theme): Look {
  const looks: Record<FigureKind, Look> = {
    otherTrack: { ...LINE, fillOpacity: 0.14, strokeOpacity: 0.4, strokeWidth: 1 },
    previewVoice: { ...LINE, fillOpacity: 0.24, isDashed: true },
    mutedBlob: { ...LINE, fillOpacity: 0.04, strokeOpacity: 0.6, strokeWidth: 1 },
    blob: { ...LINE, fillOpacity: isDark ? 0.7 : 0.45 },
    hatching: LINE,
    original: { ...LINE, isDashed: true },
    curve: { ...LINE, strokeWidth: CURVE_WIDTH },
  };
  return looks[kind];
}

function createPath({ polylines }: Layer, originSec: number): SkPath {
  const commands: PathCommand[] = [];
  for (const polyline of polylines) {
    polyline.forEach(([timeSec, pitch], index) => {
      commands.push([index === 0 ? PathVerb.Move : PathVerb.Line, timeSec - originSec, pitch]);
    });
  }
  const path = Skia.Path.MakeFromCmds(commands);
  if (!path) throw new Error(`Skia rejected a path of ${commands.length} commands`);
  return path;
}

export function createScene(
  figures: readonly Figure[],
  selectedNoteIds: ReadonlySet<string>,
  sceneWindow: SceneWindow,
  theme: Theme,
): Scene {
  return {
    originSec: sceneWindow.startSec,
    layers: groupFigures(figures, selectedNoteIds, sceneWindow).map(layer => ({
      ...getLook(layer.kind, theme),
      path: createPath(layer, sceneWindow.startSec),
      color: theme.colors[layer.color],
      isSelected: layer.isSelected,
      startSec: layer.startSec,
      endSec: layer.endSec,
    })),
    curveJoints: findCurveJoints(figures, selectedNoteIds),
  };
}
