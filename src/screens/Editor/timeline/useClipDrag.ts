import { useCallback } from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type DerivedValue,
  type FrameInfo,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../../contexts/AppContext';
import { useOpenProject } from '../../../contexts/ProjectContext';
import { findClip, getClipEndSec } from '../../../model/projectQueries';
import { moveClip, moveClipToTrack, trimClip } from '../../../reducers/clips';
import {
  getEdgeScrollVelocity,
  getPartSec,
  startClipDrag,
  updateClipDrag,
  type ClipPart,
} from './clipDrag';
import type { ClipPlacement } from './scene';
import { listSnapTargets } from './snapping';
import { readViewport, scrollTimeline, type TimelineValues } from './timelineValues';
import type { Point } from './viewport';

interface ClipDragOptions {
  selectedClipId: string | undefined;
  isSnapEnabled: boolean;
  playheadSec: DerivedValue<number>;
}

/** Worklets that move or trim the selected clip. The drop is one edit. */
export interface ClipDragHandlers {
  /** Returns false if `origin` is not on the selected clip. */
  startDrag(origin: Point): boolean;
  moveDrag(point: Point): void;
  endDrag(isDropped: boolean): void;
}

export function useClipDrag(timeline: TimelineValues, options: ClipDragOptions): ClipDragHandlers {
  const { selectedClipId, isSnapEnabled, playheadSec } = options;
  const { scene, drag } = timeline;
  const { device } = useServices();
  const { session } = useOpenProject();
  const finger = useSharedValue({ origin: { x: 0, y: 0 }, point: { x: 0, y: 0 } });
  const triggerHapticTick = useCallback(() => device.triggerHapticTick(), [device]);

  const moveDrag = useCallback(
    (point: Point) => {
      'worklet';
      const previous = drag.get();
      if (!previous) return;
      const next = updateClipDrag(readViewport(timeline), scene.get(), previous, point);
      finger.set({ origin: finger.get().origin, point });
      drag.set(next);
      const hasSnapped = next.snapLineSec !== null && next.snapLineSec !== previous.snapLineSec;
      if (hasSnapped || next.placement.trackIndex !== previous.placement.trackIndex) {
        scheduleOnRN(triggerHapticTick);
      }
    },
    [drag, finger, scene, timeline, triggerHapticTick],
  );

  const scrollAtEdges = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const activeDrag = drag.get();
      if (!activeDrag || !timeline.isTouched.get()) return;
      const { origin, point } = finger.get();
      const { width, height } = timeline.size.get();
      const elapsedSec = (timeSincePreviousFrame ?? 0) / 1000;
      const velocityX = getEdgeScrollVelocity(point.x, origin.x, width);
      const velocityY =
        activeDrag.part === 'body' ? getEdgeScrollVelocity(point.y, origin.y, height) : 0;
      if (velocityX === 0 && velocityY === 0) return;
      const durationSec = Math.max(scene.get().durationSec, getClipEndSec(activeDrag.placement));
      scrollTimeline(timeline, velocityX * elapsedSec, velocityY * elapsedSec, durationSec);
      moveDrag(point);
    },
    [drag, finger, moveDrag, scene, timeline],
  );
  const edgeScroller = useFrameCallback(scrollAtEdges, false);

  function setEdgeScrolling(isActive: boolean) {
    edgeScroller.setActive(isActive);
  }

  function dropClip(clipId: string, part: ClipPart, placement: ClipPlacement) {
    session.applyEdit(part === 'body' ? 'clip.move' : 'clip.trim', draft => {
      const track = draft.tracks[placement.trackIndex];
      if (!track || !findClip(draft, clipId)) return;
      if (part !== 'body') return trimClip(draft, clipId, part, getPartSec(placement, part));
      moveClip(draft, clipId, placement.startSec);
      moveClipToTrack(draft, clipId, track.id);
    });
    // The scene holds the new position by now, so the clip does not flash at its old one.
    drag.set(null);
  }

  return {
    moveDrag,
    startDrag: origin => {
      'worklet';
      const clip = scene.get().clips.find(candidate => candidate.id === selectedClipId);
      if (!clip) return false;
      const targetsSec = isSnapEnabled
        ? listSnapTargets(scene.get(), clip.id, playheadSec.get())
        : null;
      const newDrag = startClipDrag(readViewport(timeline), clip, origin, targetsSec);
      if (!newDrag) return false;
      finger.set({ origin, point: origin });
      drag.set(newDrag);
      scheduleOnRN(setEdgeScrolling, true);
      return true;
    },
    endDrag: isDropped => {
      'worklet';
      const lastDrag = drag.get();
      scheduleOnRN(setEdgeScrolling, false);
      if (lastDrag && isDropped) {
        scheduleOnRN(dropClip, lastDrag.clip.id, lastDrag.part, lastDrag.placement);
      } else {
        drag.set(null);
      }
    },
  };
}
