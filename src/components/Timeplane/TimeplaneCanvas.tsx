import { Canvas, createPicture, Picture, useFont } from '@shopify/react-native-skia';
import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, useReducedMotion } from 'react-native-reanimated';

import { usePlaybackAnimation } from '@/hooks/usePlaybackAnimation';
import { getDisplayedAnglesDeg } from '@/playback/keyframes';
import { fontAssets } from '@/theme/fontAssets';
import { fontFamilies, textStyles } from '@/theme/tokens';

import { drawFrame } from './drawing/drawFrame';
import { createDrawingResources } from './drawing/drawingResources';
import { TRIGGER_RADII } from './planeMetrics';

interface TimeplaneCanvasProps {
  size: number;
  cornerRadius: number;
  variant: keyof typeof TRIGGER_RADII;
  /** A hidden canvas draws nothing but stays mounted, because its GPU surface is slow to create. */
  isVisible: boolean;
  hasHandles?: boolean;
}

/** Draws the scene on the UI thread. Neither playback nor an edit renders this component. */
export const TimeplaneCanvas = memo(function TimeplaneCanvas({
  size,
  cornerRadius,
  variant,
  isVisible,
  hasHandles = false,
}: TimeplaneCanvasProps): ReactElement {
  const { timeMs, tracks, flashes, triggers, playheads, dragPoints, longPresses, selectedId } =
    usePlaybackAnimation();
  const isMotionReduced = useReducedMotion();

  const fontAsset = variant === 'miniature' ? null : fontAssets[fontFamilies.bold];
  const font = useFont(fontAsset, textStyles.section.fontSize);
  const resources = useMemo(
    () => createDrawingResources(TRIGGER_RADII[variant], font),
    [variant, font]
  );
  const emptyPicture = useMemo(() => createPicture(() => undefined), []);

  // The canvas extends beyond the plane, so that an object on the edge is drawn whole.
  const margin = 2 * TRIGGER_RADII[variant];
  const width = size + 2 * margin;

  const picture = useDerivedValue(() => {
    if (!isVisible) return emptyPicture;
    const canvas = resources.recorder.beginRecording({ x: 0, y: 0, width, height: width });
    canvas.translate(margin, margin);
    drawFrame({
      canvas,
      resources,
      size,
      cornerRadius,
      timeMs: timeMs.get(),
      triggers: triggers.get(),
      playheads: playheads.get(),
      tracks: tracks.get(),
      anglesDeg: getDisplayedAnglesDeg(tracks.get(), timeMs.get()),
      flashes: flashes.get(),
      dragPoints: dragPoints.get(),
      longPresses: longPresses.get(),
      selectedId: selectedId.get(),
      hasHandles,
      isMotionReduced,
    });
    return resources.recorder.finishRecordingAsPicture();
  });

  return (
    <View style={[styles.container, { height: width, left: -margin, top: -margin, width }]}>
      <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { pointerEvents: 'none', position: 'absolute' },
});
