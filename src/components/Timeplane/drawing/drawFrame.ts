import { LAYER_IDS } from '@/core/geometry/layer';

import { drawLayerHandle, drawLayerMarker } from './drawLayerMarks';
import { drawOrigin, drawWave } from './drawPlayheads';
import { drawLongPress, drawSelection } from './drawTouchFeedback';
import { drawTriggers } from './drawTriggers';
import { beginPlaneClip, type Frame } from './frame';

/** Draws the timeplane back to front. Runs on the UI thread. */
export function drawFrame(frame: Frame): void {
  'worklet';
  beginPlaneClip(frame);
  for (const playhead of frame.playheads) drawWave(frame, playhead);
  frame.canvas.restore();
  if (!frame.hasHandles) for (const layer of LAYER_IDS) drawLayerMarker(frame, layer);
  for (const playhead of frame.playheads) drawOrigin(frame, playhead);
  drawTriggers(frame);
  drawSelection(frame);
  if (frame.hasHandles) for (const layer of LAYER_IDS) drawLayerHandle(frame, layer);
  for (const longPress of frame.longPresses) drawLongPress(frame, longPress);
}
