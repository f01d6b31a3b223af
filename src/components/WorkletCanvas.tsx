import { Canvas, Picture, Skia, type SkCanvas, type SkPaint } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

interface WorkletCanvasProps<Frame> {
  /** Everything that the drawing depends on. Null draws nothing. */
  frame: DerivedValue<Frame | null>;
  /** A module-level worklet. It may change and reuse `paint`, which is anti-aliased. */
  drawFrame: (canvas: SkCanvas, paint: SkPaint, frame: Frame) => void;
}

/** Fills its parent, and redraws on the UI thread whenever `frame` changes. */
export function WorkletCanvas<Frame>({ frame, drawFrame }: WorkletCanvasProps<Frame>) {
  const picture = useDerivedValue(() => {
    const recorder = Skia.PictureRecorder();
    const canvas = recorder.beginRecording();
    const paint = Skia.Paint();
    const currentFrame = frame.get();
    if (currentFrame) drawFrame(canvas, paint, currentFrame);
    const recording = recorder.finishRecordingAsPicture();
    paint.dispose();
    recorder.dispose();
    return recording;
  });
  // Skia records its scene again for each new element.
  const scene = useMemo(() => <Picture picture={picture} />, [picture]);
  return (
    <Canvas aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      {scene}
    </Canvas>
  );
}
