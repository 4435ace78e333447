import { useCallback, useEffect } from 'react';
import {
  type FrameInfo,
  type SharedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';

import type { CancelTimer, Clock } from '@/playback/Clock';
import { FLASH_DURATION_MS } from '@/playback/flashes';
import { LOOKAHEAD_MS } from '@/playback/PlaybackRun';
import { useTouchStore } from '@/stores/touchStore';
import { useTransportStore } from '@/stores/transportStore';

/** After Stop, the notes already sent take this long to sound and fade. */
const PAUSE_DELAY_MS = LOOKAHEAD_MS + FLASH_DURATION_MS;

function isAnimationNeeded(): boolean {
  return useTransportStore.getState().isRunning || useTouchStore.getState().longPresses.length > 0;
}

/**
 * Returns the time of the current display frame on `clock`. It advances only while something moves,
 * so a stopped and untouched screen is not redrawn.
 */
export function useFrameTime(clock: Clock): SharedValue<number> {
  const timeMs = useSharedValue(0);
  const handleFrame = useCallback(
    (frame: FrameInfo) => {
      'worklet';
      timeMs.set(frame.timestamp);
    },
    [timeMs]
  );
  const frameCallback = useFrameCallback(handleFrame, false);

  useEffect(() => {
    let wasNeeded = false;
    let cancelPause: CancelTimer | undefined;

    function pauseFrames(): void {
      frameCallback.setActive(false);
      timeMs.set(clock.getTimeMs());
    }
    function updateFrameCallback(): void {
      if (isAnimationNeeded() === wasNeeded) return;
      wasNeeded = !wasNeeded;
      cancelPause?.();
      if (wasNeeded) frameCallback.setActive(true);
      else cancelPause = clock.startTimer(pauseFrames, PAUSE_DELAY_MS);
      timeMs.set(clock.getTimeMs());
    }

    const unsubscribeFromTransport = useTransportStore.subscribe(updateFrameCallback);
    const unsubscribeFromTouches = useTouchStore.subscribe(updateFrameCallback);
    return () => {
      unsubscribeFromTransport();
      unsubscribeFromTouches();
      cancelPause?.();
    };
  }, [clock, frameCallback, timeMs]);

  return timeMs;
}
